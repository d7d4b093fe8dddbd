export const settings = {
  sections: {
    protection: 'PIN y discreción',
    general: 'General',
    directory: 'Lugares y derechos',
    data: 'Tus datos y la app',
  },
  appliedWithoutSaving:
    'Puedes seguir, pero este ajuste no se guardó. Revisa si el teléfono tiene espacio.',
  pin: {
    create: 'Crear un PIN',
    disabled: 'Ahora la app abre sin PIN',
    change: 'Cambiar el PIN',
    enabled: 'El PIN está activado',
    remove: 'Quitar el PIN',
  },
  lockScreenAlert: {
    title: 'Alertar sin PIN',
    description: 'Para cuando no puedes hablar ni escribir',
    withoutContacts: 'El botón aparecerá cuando tengas un contacto',
    confirmTitle: '¿Alertar sin PIN?',
    confirmMessage:
      'El botón queda en la pantalla del PIN. Cualquiera podrá tocarlo, y la app de SMS le mostrará los destinatarios y tu mensaje.',
    confirm: 'Activar',
  },
  discreetMode: { title: 'Modo discreto', description: 'El inicio parece una app de notas' },
  emergencyNumber: {
    title: 'Número de emergencia',
    cityLine: '{{phone}} · Línea de Bogotá',
    current: 'El botón de llamada marca este número',
    label: 'Número',
    hint: 'De 3 a 15 dígitos. Puede llevar espacios o guiones.',
    note: 'La app no puede comprobar que otro número conteste. Por eso, al tocar el botón también te ofrece el 123.',
    reset: 'Volver al {{phone}}',
    saved: 'Número guardado',
    errors: {
      invalidCharacters: 'Solo puede llevar números, sin letras ni extensión.',
      invalidLength: 'El número debe tener de 3 a 15 dígitos.',
    },
  },
  language: {
    title: 'Idioma',
    names: { es: 'Español', en: 'English' },
    note: 'Los nombres y las direcciones de los lugares siempre se muestran en español.',
  },
  privacyDescription: 'Qué se guarda y qué deja rastro',
  deleteAllDescription: 'La app queda como nueva',
  about: {
    title: 'Acerca de la app',
    description: 'Versión y fuentes de los datos',
    version: 'Versión {{version}}',
    tagline: 'La primera luz sobre los cerros de Bogotá.',
    disclaimer:
      'Albor orienta, pero no reemplaza la asesoría legal, médica o psicológica. Los teléfonos y horarios pueden haber cambiado: si puedes, llama antes de ir.',
    sections: {
      institutions: 'Datos de los lugares',
      geography: 'Direcciones y rutas',
      design: 'Letra e íconos',
    },
    credits: {
      women: 'Casas de Igualdad y Manzanas del Cuidado',
      family: 'Comisarías de Familia',
      security: 'Casas de Justicia. CAI y estaciones de Policía (CC BY-SA 4.0)',
      health: 'Urgencias. Red pública e IPS (CC BY 4.0)',
      other: 'Algunos horarios, sedes y servicios',
      streets: 'Calles, rutas y una sede de la Fiscalía (ODbL 1.0)',
      transit: 'Rutas y paraderos (CC BY-SA 4.0)',
      areas: 'Localidades y sectores. Barrios legalizados (CC BY 4.0)',
      typeface: 'The Figtree Project Authors (SIL OFL 1.1)',
      icons: 'Ionic (licencia MIT)',
    },
    note: 'Los datos vienen de copias de fuentes públicas, como Datos Abiertos Bogotá, y se adaptaron para la app. Estas entidades no la han revisado ni la respaldan.',
  },
};
