export const rights = {
  startHere: 'Empieza aquí',
  heroTitle: 'Tienes derecho a vivir sin violencia',
  situationsTitle: '¿Qué te está pasando?',
  topicsTitle: 'Todos los temas',
  search: {
    label: 'Buscar en tus derechos',
    placeholder: 'Busca: hijos, fotos…',
    resultCount_one: '{{count}} tema te puede servir',
    resultCount_other: '{{count}} temas te pueden servir',
    privacy: 'La app no guarda ni envía lo que buscas.',
    noMatchTitle: 'No encontramos ese tema',
    noMatchMessage: 'Puedes probar con otras palabras, como «me\u00a0amenaza» o «hijos».',
    showAll: 'Ver todos los temas',
  },
  situation: {
    readTopic: 'Ver qué puedes hacer',
    otherTopics: 'También te puede servir',
    inDanger: '¿Hay peligro ahora?',
    talkTitle: 'Si prefieres hablar con alguien',
    helplinesDescription: 'Por teléfono o por WhatsApp',
  },
  // A label has two lines of at most 15 characters, so that two tiles fit side by side.
  situations: {
    physicalViolence: {
      label: 'Me pega o\nme amenaza',
      title: 'Si te pega o te amenaza',
      message: 'No es tu culpa. Puedes pedir ayuda aunque haya pasado una sola vez.',
    },
    psychologicalViolence: {
      label: 'Me humilla o\nme controla',
      title: 'Si te humilla o te controla',
      message: 'Los insultos y el control también son violencia, aunque no dejen marcas.',
    },
    sexualViolence: {
      label: 'Me obligaron\na algo sexual',
      title: 'Si te obligaron a algo sexual',
      message: 'Te creemos. Es violencia aunque haya sido tu pareja o haya pasado hace tiempo.',
    },
    leavingHome: {
      label: 'Quiero irme\nde la casa',
      title: 'Si quieres irte de la casa',
      message: 'Tú decides si te vas y cuándo. Puedes prepararlo con ayuda.',
    },
    childrenOrMoney: {
      label: 'Usa a mis hijos\no la plata',
      title: 'Si usa a tus hijos o la plata contra ti',
      message: 'Puedes pedir ayuda aunque dependas de esa persona para los gastos.',
    },
    digitalViolence: {
      label: 'Usan mis fotos\no mis redes',
      title: 'Si usan tus fotos o tus redes contra ti',
      message: 'No es tu culpa, aunque tú hayas enviado las fotos o compartido la clave.',
    },
    streetHarassment: {
      label: 'Me acosan\nen la calle',
      title: 'Si te acosan en la calle o el bus',
      message: 'No importan la hora, el lugar ni tu ropa. No es tu culpa.',
    },
    workHarassment: {
      label: 'Me acosa un\njefe o profesor',
      title: 'Si te acosan donde trabajas o estudias',
      message: 'No tienes que aguantarlo para cuidar tu puesto o tus notas.',
    },
    measureBreached: {
      label: 'Tengo medida\ny no la respeta',
      title: 'Si no respeta tu medida de protección',
      message: 'Hiciste bien en pedirla. Cumplirla es deber de esa persona.',
    },
    helpRefused: {
      label: 'Pedí ayuda y\nme la negaron',
      title: 'Si pediste ayuda y te la negaron',
      message: 'Hiciste bien en pedir ayuda. Hay más lugares a los que puedes ir.',
    },
    migrant: {
      label: 'Vengo de\notro país',
      title: 'Si vienes de otro país',
      message: 'También aquí tienes derecho a vivir sin violencia.',
    },
    helpingSomeone: {
      label: 'Le pasa a\notra mujer',
      title: 'Si le pasa a otra mujer',
      message: 'Tu apoyo cuenta, aunque no tengas todas las respuestas.',
    },
  },
  topic: {
    readingTime: '{{minutes}} min de lectura',
    summary: 'En pocas palabras',
    quotation: 'Puedes decir',
    whatToSay: 'Qué decir',
    whatToSayHint: 'Si te cuesta hablar, puedes mostrar esta pantalla.',
    whereToGo: 'A dónde ir',
    related: 'Temas relacionados',
    sources: 'Leyes y fuentes',
    sourcesDate: 'Fecha de las fuentes: {{date}}',
    disclaimer:
      'Esta es información general. No reemplaza la asesoría de una abogada sobre tu caso.',
    missingTitle: 'Este tema ya no está',
    missingMessage: 'Actualizamos la información. Puedes ver los temas que hay ahora.',
  },
  webLink: {
    browser: {
      title: '¿Abrir {{host}}?',
      message:
        'La página queda en el historial de tu navegador. Si alguien revisa tu teléfono, puedes borrarla después.',
      action: 'Abrir la página',
    },
    whatsapp: {
      title: '¿Abrir WhatsApp?',
      message:
        'El chat queda en tu WhatsApp, y el enlace puede quedar en el navegador. Si alguien revisa tu teléfono, puedes borrarlos después.',
      action: 'Abrir WhatsApp',
    },
    failed: 'No se pudo abrir el enlace en este teléfono.',
  },
};
