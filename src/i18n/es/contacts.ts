export const contacts = {
  emptyTitle: '¿En quién confías?',
  emptyMessage: 'Elige hasta {{limit}} personas para avisarles por SMS. No necesitan esta app.',
  listTitle: 'Tus contactos · {{contactCount}}\u00a0de\u00a0{{limit}}',
  add: 'Agregar contacto',
  limitReached: 'Ya tienes {{limit}} contactos, el máximo. Para agregar otro, puedes borrar uno.',
  phoneTag: { landline: 'Fijo: no recibe SMS', unrecognized: 'Quizá no reciba SMS' },
  phoneNote: {
    landline: 'Es un teléfono fijo: no recibe SMS. Puedes guardarlo para llamar.',
    unrecognized:
      'No parece un celular y quizá no reciba SMS. En Colombia tienen 10 dígitos; los de otro país llevan + y el indicativo.',
  },
  alertSectionTitle: 'Tu alerta',
  agreements: {
    title: 'Para acordar con cada contacto',
    groupNote:
      'Un SMS a varias personas puede volverse un chat de grupo, y sus respuestas pueden verse en tu pantalla.',
    response: {
      title: 'Qué hacer con tu alerta',
      description:
        'Llamar al 123 y dar tu ubicación. No enfrentar a esa persona ni llamarte, salvo que lo acuerden.',
    },
    codeWord: {
      title: 'Una palabra clave',
      description: 'Una frase o señal que signifique «llama a la Policía».',
    },
    neighbors: {
      title: 'Si vive cerca',
      description: 'Que llame a la Policía si oye violencia.',
    },
    secrecy: {
      title: 'Que quede entre ustedes',
      description: 'Que no le cuente nada a esa persona.',
    },
  },
  locationOffer: {
    title: '¿Incluir tu ubicación en las alertas?',
    message: 'Si das el permiso ahora, no perderás tiempo después. Solo se usa con la app abierta.',
  },
  form: {
    addTitle: 'Nuevo contacto',
    editTitle: 'Editar contacto',
    name: 'Nombre',
    namePlaceholder: 'Como tú le dices',
    phone: 'Celular o teléfono',
    phoneHint: 'Si es de otro país, empieza con + y el indicativo.',
    relationship: 'Relación (opcional)',
    relationshipPlaceholder: 'Hermana, amiga…',
    privacyNote: 'Se guarda solo en este teléfono. No le avisamos que está en tu red.',
    saved: 'Contacto guardado',
  },
  errors: {
    nameRequired: 'Falta el nombre.',
    tooLong: 'Puede tener hasta {{limit}} caracteres.',
    phoneCharacters: 'Escribe solo el número, sin letras ni extensión.',
    phoneLength: 'El número debe tener entre 7 y 15 dígitos.',
    phoneDuplicate: 'Ya guardaste este número como {{name}}.',
  },
  picker: {
    action: 'Elegir de mis contactos',
    reason: 'Solo copiamos el nombre y el número que elijas',
    denied: 'No hay permiso para ver tus contactos. Puedes escribir los datos aquí abajo.',
    failed: 'No pudimos abrir tus contactos. Puedes escribir los datos aquí abajo.',
    noPhone: 'Ese contacto no tiene número. Puedes escribirlo aquí abajo.',
    choosePhone: '¿Cuál número quieres usar?',
  },
  deletion: {
    action: 'Borrar contacto',
    title: '¿Borrar a {{name}}?',
    message: 'Ya no recibirá tus alertas. Los contactos de tu teléfono no cambian.',
    done: 'Contacto borrado',
  },
};
