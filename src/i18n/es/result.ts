import { signs } from './signs';

// `HelplineText` replaces a helpline id in square brackets with its tappable number.
export const result = {
  title: 'Tu resultado',
  levels: { low: 'Bajo', medium: 'Medio', high: 'Alto' },
  levelLabels: { low: 'Riesgo bajo', medium: 'Riesgo medio', high: 'Riesgo alto' },
  urgentLevelLabels: {
    low: 'Señales graves · nivel\u00a0bajo',
    medium: 'Señales graves · nivel\u00a0medio',
  },
  summaries: {
    noSigns: {
      title: 'Lo que sientes también cuenta',
      message:
        'Tus respuestas no muestran las señales por las que preguntamos. Eso no descarta el riesgo. Si algo te da miedo, confía en lo que sientes y busca orientación.',
    },
    low: {
      title: 'Lo que te pasa importa',
      message:
        'Marcaste situaciones que pueden ser violencia. Aunque sean pocas, pueden empeorar. No es tu culpa y puedes pedir ayuda desde ya.',
    },
    medium: {
      title: 'Hay varias señales de violencia',
      message:
        'Puede haber peligro aunque no haya golpes. No es tu culpa. Hoy puedes hablar con la Línea Púrpura y preparar un plan de seguridad.',
    },
    urgent: {
      title: 'Hay señales graves en tus respuestas',
      message:
        'Sea cual sea el nivel, tu vida o tu salud pueden estar en peligro. No es tu culpa. Puedes buscar ayuda hoy.',
    },
    high: {
      title: 'Lo que vives es grave, y no es tu culpa',
      message:
        'Hay señales de peligro serio. Si estás en peligro ahora, llama al [linea-123]. Si puedes hablar con seguridad, busca apoyo hoy. Tú decides el siguiente paso.',
    },
  },
  sections: {
    immediate: 'Lo primero',
    signs: 'Señales que aparecieron',
    actions: 'Qué puedes hacer hoy',
    advice: 'Más pasos para tu situación',
  },
  changes: {
    title: 'Desde tu chequeo anterior',
    noNewSigns: 'No hay señales nuevas. Eso no descarta el riesgo.',
  },
  signList: {
    urgent: 'Grave',
    new: 'Nueva',
    uncertain: 'Tienes dudas',
    showAll: 'Ver las {{signCount}} señales',
    unknown: 'Otra señal que marcaste',
  },
  signTypes: {
    physical: 'Violencia física',
    sexual: 'Violencia sexual',
    psychological: 'Violencia psicológica',
    economic: 'Violencia económica',
    warning: 'Señal de alerta',
    health: 'Salud mental',
  },
  purpleLine: {
    title: 'Línea Púrpura',
    message: 'Te escuchan y te orientan gratis, a cualquier hora, en el [linea-purpura].',
    call: 'Llamar a la Línea Púrpura',
  },
  alertDescription: 'Un SMS a tus personas de confianza',
  notes: {
    emergency:
      'Si estás en peligro, o si alguien incumple una medida de protección y se te acerca, llama al [linea-123]. Si tienes menos de 18 años, llama al [linea-141]. Las llamadas quedan guardadas en tu teléfono.',
    otherSetting:
      'Si quien te preocupa es tu pareja, tu expareja o un familiar, puedes hacer también el chequeo «En casa o en pareja».',
  },
  saving: {
    done: 'Resultado guardado',
    openList: 'Ver mis chequeos',
    failedTitle: 'El resultado no se guardó',
    unreadable:
      'Tus chequeos anteriores no abren, y guardar este los borraría. Puedes seguir leyendo tu resultado y resolverlo después en Mi chequeo.',
    limitReached:
      'Ya tienes {{limit}} chequeos, el máximo que cabe. Para guardar este, puedes borrar el más antiguo.',
    replaceOldest: 'Borrar el más antiguo y guardar',
  },
  leave: {
    title: '¿Descartar este resultado?',
    message: 'Si lo descartas, no queda guardado en este teléfono.',
    discard: 'Sí, descartar',
    save: 'Guardarlo',
    stay: 'Seguir leyendo',
  },
  advice: {
    selfHarm: {
      title: 'No tienes que pasar por esto sola',
      message:
        'Puedes llamar gratis al [linea-106], a cualquier hora. Si sientes que puedes hacerte daño ahora, llama al [linea-123].',
    },
    strangulation: {
      title: 'La presión en el cuello es una urgencia',
      message:
        'Es una señal de peligro de muerte y puede causar daños internos sin dejar marcas. Si fue hace poco, ve a urgencias aunque te sientas bien.\nSi te cuesta respirar, tragar, hablar o moverte, o te desmayaste, llama al [linea-123]. Si fue hace tiempo, cuéntaselo al personal de salud.',
    },
    sexualViolence: {
      title: 'Atención médica, ojalá antes de 72 horas',
      message:
        'Ve a urgencias lo antes posible. En las primeras 72 horas pueden darte medicamentos para prevenir el VIH, y hasta 5 días después hay opciones para evitar un embarazo.\nSi pasó más tiempo, también deben atenderte. Es gratis y no necesitas denunciar, aunque el hospital sí debe informar el caso a las autoridades.',
    },
    monitoredPhone: {
      title: 'Este teléfono puede no ser seguro',
      message:
        'Puede que esa persona vea lo que haces aquí. Si puedes, pide ayuda desde otro. Piensa si es seguro guardar este resultado.',
    },
    threats: {
      title: 'Pedir protección desde ya',
      message:
        'Las amenazas y tu miedo son razones suficientes. No tienes que esperar a que pase algo más.',
    },
    injuries: {
      title: 'Cuidar tu salud',
      message:
        'Si tienes dolor o lesiones, ve a urgencias. Puedes pedir protección aunque no tengas marcas.',
    },
    separation: {
      title: 'Si te alejas, hacerlo con apoyo',
      message:
        'El peligro puede aumentar durante una separación y después. Es más seguro no contarle tus planes a esa persona ni verla a solas.',
    },
    controlPattern: {
      title: 'Tomar en serio el control',
      message:
        'Estas señales juntas pueden indicar un peligro grave aunque no haya golpes, sobre todo si piensas separarte o acabas de hacerlo.',
    },
    protectionMeasures: {
      title: 'Conocer las medidas de protección',
      message:
        'Son órdenes para que la violencia pare, también la psicológica y la económica. Pedirlas es gratis. A esa persona le avisarán y la citarán: pide ayuda para preparar tu seguridad antes.',
    },
    stalking: {
      title: 'Llevar un registro',
      message:
        'Si es seguro, anota las fechas y guarda los mensajes. Puedes contárselo a alguien de confianza y pedir protección en la Fiscalía.',
    },
    sexualHarassment: {
      title: 'Pedir atención y, si quieres, denunciar',
      message:
        'Que te toquen, te graben o se exhiban es violencia sexual y no es tu culpa. Puedes llamar al [linea-123] cuando ocurra, pedir atención en salud y denunciar.',
    },
    workHarassment: {
      title: 'Presentar una queja',
      message: 'Puedes hacerlo en tu trabajo o lugar de estudio, o ir directamente a la Fiscalía.',
    },
    streetHarassment: {
      title: 'Hablar del acoso',
      message: 'Es una forma de violencia. Puedes pedir orientación y contarlo a la Fiscalía.',
    },
    dependants: {
      title: 'Incluir a tus hijas e hijos',
      message:
        'La protección puede cubrirlos también. Si estás embarazada y recibiste un golpe, ve a urgencias.',
    },
    followed: {
      title: 'Buscar un lugar con gente',
      message:
        'Si sientes que te siguen, entra a un lugar con gente y llama al [linea-123]. La responsabilidad siempre es de quien agrede.',
    },
  },
  signs,
};
