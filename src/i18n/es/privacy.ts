export const privacy = {
  title: 'Privacidad',
  headline: 'Lo tuyo se queda contigo',
  summary: 'Sin cuenta ni publicidad. La app no le informa nada a ninguna entidad.',
  sections: {
    device: 'Lo que se queda en tu teléfono',
    network: 'Lo que sale de tu teléfono',
    traces: 'Los rastros que quedan',
    limits: 'Lo que el PIN no impide',
  },
  facts: {
    records: {
      title: 'Todo lo que guardas',
      description:
        'Tus chequeos, plan, contactos, alertas y ajustes están cifrados: solo se abren con una llave que guarda este teléfono.',
    },
    backup: {
      title: 'No hay copia en la nube',
      description: 'Si pierdes el teléfono o borras la app, nadie puede recuperar esos datos.',
    },
    server: {
      title: 'A nuestro servidor',
      description:
        'La dirección que buscas, y el inicio y el destino de una ruta. En esas consultas y al actualizar el directorio ve tu IP, el número de tu conexión. No lleva registro de nada de eso.',
    },
    map: {
      title: 'A Google o Apple',
      description:
        'Si abres un mapa, ven tu IP, la zona que miras y datos que pueden identificar el teléfono. El teléfono también puede consultarlos para ubicarte.',
    },
    alert: {
      title: 'A tu red de apoyo',
      description:
        'Solo el SMS que tú envías, con la hora y tu ubicación. Pasa por tu operador, y tus contactos pueden ver a quién más se lo mandaste.',
    },
    calls: {
      title: 'Llamadas y mensajes',
      description:
        'Quedan en tu teléfono y pueden salir en la factura. Las respuestas pueden verse con el teléfono bloqueado.',
    },
    otherApps: {
      title: 'Mapas y navegador',
      description: 'Si abres un lugar o un enlace en otra app, puede quedar en su historial.',
    },
    installation: {
      title: 'La app misma',
      description:
        'El nombre Albor y su ícono se ven en tu teléfono y en el historial de la tienda, también en modo discreto.',
    },
    deletion: {
      title: 'Borrar tus datos no quita estos rastros',
      description: 'La app no puede borrar lo que queda fuera de ella.',
    },
    spyware: {
      title: 'Que te vigilen o te obliguen',
      description:
        'No detiene a un programa espía que grabe la pantalla, ni a quien te obligue a abrir la app.',
    },
    reset: {
      title: 'Que borren tus datos',
      description:
        'Quien tenga tu teléfono puede borrarlos sin el PIN. No los leerá, pero después podrá ver para qué sirve la app.',
    },
  },
  monitoring: {
    title: 'Si crees que vigilan tu teléfono',
    message:
      'Es más seguro pedir ayuda desde uno que esa persona nunca haya usado. Quitar un programa espía puede alertarla: conviene preparar antes tu plan de seguridad.',
  },
};
