export const directory = {
  outdated: 'El directorio puede estar desactualizado ({{date}})',
  refresh: {
    action: 'Actualizar directorio',
    date: 'Datos del {{date}}',
    refreshing: 'Actualizando…',
    current: 'Está al día',
    failed: 'No se actualizó',
    failedHint: 'Puedes seguir usando esta copia e intentar más tarde con internet.',
    currentMessage: 'El directorio está al día.',
    failedMessage: 'No se pudo actualizar. Intenta más tarde con internet.',
  },
  helplines: {
    traces:
      'Las llamadas y los chats de WhatsApp quedan en tu teléfono. Si alguien lo revisa, puedes borrarlos después.',
    whatsapp: 'Escribir por WhatsApp',
    whatsappFailed: 'No se pudo abrir WhatsApp. El número es {{phone}}.',
    menuOption: 'Marca la opción {{option}}',
    sources: 'Fuentes de estos datos',
    emptyTitle: 'No hay líneas en esta copia',
    emptyMessage: 'La llamada de emergencia sigue funcionando.',
  },
};
