export const findHelp = {
  views: { label: 'Cómo ver los lugares', list: 'Lista', map: 'Mapa' },
  groups: {
    information: 'Información',
    health: 'Salud',
    protection: 'Protección',
    justice: 'Justicia',
    police: 'Policía',
  },
  search: {
    label: 'Buscar por nombre o localidad',
    placeholder: 'Nombre o localidad',
    close: 'Cerrar la búsqueda',
  },
  origin: {
    addressLabel: 'Dirección o barrio',
    shortAddressLabel: 'Dirección',
    submit: 'Buscar esta dirección',
    locate: 'Ubicarme',
    change: 'Cambiar',
    approximate: 'Aproximado',
    alternatives: '¿O quisiste decir…?',
    near: { device: 'Cerca de tu ubicación', address: 'Cerca de {{label}}' },
    from: { device: 'Desde tu ubicación', address: 'Desde {{label}}' },
    resolving: { device: 'Buscando tu ubicación…', address: 'Buscando la dirección…' },
  },
  permission: {
    title: '¿Usar tu ubicación?',
    message: 'Sirve para mostrarte lo más cercano y cómo llegar. No la guardamos.',
  },
  originErrors: {
    permission_denied:
      'Sin tu ubicación también funciona: puedes escribir una dirección o un barrio.',
    permission_blocked:
      'La app no tiene permiso para usar tu ubicación. Puedes escribir una dirección o un barrio.',
    no_fix: 'No pudimos ubicarte. Revisa si la ubicación está encendida, o escribe una dirección.',
    not_found: 'No encontramos esa dirección. Prueba con el barrio, o así: Cra 24 # 18-90 Sur.',
    offline:
      'Para ubicar una dirección hace falta internet. En la lista puedes buscar por localidad.',
    unavailable: 'Ahora no podemos ubicar direcciones. En la lista puedes buscar por localidad.',
  },
  offlineTitle: 'Sin conexión: mostrando la lista',
  map: {
    offline: 'El mapa necesita internet. Las direcciones y los teléfonos siguen aquí.',
    unavailable: 'Esta versión no trae mapa. Puedes abrir cada lugar en tu app de mapas.',
    origin: 'Tu punto de partida',
    cluster: '{{pinCount}} lugares. Acercar',
    route: 'Recorrido en el mapa',
  },
  results: {
    count_one: '{{count}} lugar',
    count_other: '{{count}} lugares',
    byDistance: 'Por cercanía',
    byName: 'Por nombre',
    unknownHours_one: 'No aparece {{count}} lugar sin horario confirmado. Puede estar abierto.',
    unknownHours_other:
      'No aparecen {{count}} lugares sin horario confirmado. Pueden estar abiertos.',
  },
  empty: {
    title: 'No encontramos lugares',
    message: 'Prueba con otra palabra o con menos filtros.',
    action: 'Ver todos los lugares',
  },
  emptyOpenNow: {
    title: 'Ninguno aparece abierto',
    message: 'Puedes llamar a una línea de ayuda o mirar los demás lugares.',
    action: 'Ver con cualquier horario',
  },
  opening: {
    open: 'Abierto ahora',
    alwaysOpen: 'Abierto ahora · 24 h',
    closed: 'Cerrado ahora',
    unknown: 'Horario sin confirmar',
  },
  callName: 'Llamar a {{name}}',
  dialing: {
    steps: 'Al llamar: {{steps}}',
    option: 'opción {{option}}',
    extension: 'ext. {{extension}}',
  },
  helplinesDescription: 'Te atienden por teléfono',
  helplines: {
    'linea-123': 'Si estás en peligro o necesitas una ambulancia',
    'linea-122': 'Denuncia por teléfono',
    'linea-purpura': 'Orientación gratis por teléfono',
    'una-llamada-de-vida': 'Pide protección si es tu pareja, expareja o un familiar',
  },
  healthAdvice:
    'En cualquier servicio de urgencias te deben atender, aunque no esté en esta lista.',
};
