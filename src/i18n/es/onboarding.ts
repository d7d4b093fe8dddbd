export const onboarding = {
  progress: 'Paso {{stepNumber}} de {{stepCount}}',
  skip: 'Ir al inicio',
  skipHint: 'Omite estos pasos. El PIN y el modo discreto quedan en Ajustes.',
  languageHint: 'Cambia el idioma de la app',
  privacy: {
    title: 'Lo tuyo se queda contigo',
    message: 'Albor te orienta y te apoya en Bogotá.',
    device: {
      title: 'Solo en este teléfono',
      description: 'Todo lo que guardas se queda aquí. No necesitas crear una cuenta.',
    },
    institutions: {
      title: 'Ninguna entidad lo recibe',
      description: 'Tú decides cuándo pedir ayuda.',
    },
    traces: {
      title: 'Llamar o escribir deja rastro',
      description: 'Las llamadas y los mensajes quedan guardados en tu teléfono.',
    },
  },
  quickExit: {
    title: 'Puedes salir con un toque',
    message: 'Por si alguien se acerca mientras usas la app.',
    button: {
      title: '«Salir» está siempre arriba',
      description: 'Deja la pantalla en blanco y descarta lo que no hayas guardado.',
    },
    android: { title: 'La app se oculta', description: 'Vuelves a la pantalla de tu teléfono.' },
    ios: {
      title: 'En iPhone se queda en blanco',
      description: 'La app no puede ocultarse sola. Sales de ella como de cualquier otra.',
    },
    resume: {
      title: 'Para volver',
      description: 'Mantén presionada la pantalla en blanco, o abre la app de nuevo.',
    },
  },
  pin: {
    title: '¿Quieres usar un PIN?',
    message: 'Es opcional. También está en Ajustes.',
    enabledTitle: 'Tu PIN está activado',
    enabledMessage: 'Puedes cambiarlo o quitarlo en Ajustes.',
    lock: {
      title: 'Protege lo que guardas',
      description: 'Se pide al abrir la app y tras un minuto fuera de ella.',
    },
    call: { title: 'Llamar no pide PIN', description: 'El botón siempre está a la mano.' },
    recovery: {
      title: 'No se puede recuperar',
      description: 'Si lo olvidas, solo podrás entrar borrando tus datos.',
    },
  },
  appearance: {
    title: '¿Cómo quieres ver la app?',
    message: 'En modo discreto parece una app de notas.',
    standard: 'Normal',
    discreet: 'Discreto',
    note: 'Cambia el inicio y la pantalla del PIN. En tu teléfono, el ícono y el nombre Albor siguen igual.',
    finish: 'Empezar',
  },
};
