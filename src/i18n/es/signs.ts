export const signs = {
  strangulation: {
    label: 'Presión en el cuello o asfixia',
    meaning: 'Pone tu vida en peligro, aunque no deje marcas.',
  },
  weapon: {
    label: 'Amenazas o ataques con armas',
    meaning: 'Con un arma cerca, una agresión puede ser mortal.',
  },
  weapon_or_chemical: {
    label: 'Armas o químicos',
    meaning: 'Pueden causar daños muy graves. La sola amenaza cuenta.',
  },
  death_threat: {
    label: 'Amenazas contra ti o tus seres queridos',
    meaning: 'Indican peligro, aunque después diga que no era en serio.',
  },
  serious_threat: {
    label: 'Amenazas graves',
    meaning: 'Son razón suficiente para pedir protección.',
  },
  self_harm: {
    label: 'Pensamientos de hacerte daño',
    meaning: 'Hablan de un dolor muy grande. Mereces apoyo hoy.',
  },
  sexual_violence: {
    label: 'Actos sexuales sin tu consentimiento',
    meaning: 'Nadie puede obligarte, tampoco tu pareja o un familiar.',
  },
  sexual_assault: {
    label: 'Posible agresión sexual',
    meaning: 'Un intento también cuenta. No necesitas recordarlo todo para pedir ayuda.',
  },
  fear_for_life: {
    label: 'Temor por tu vida',
    meaning: 'Tú conoces a esa persona. Tu miedo es un aviso importante.',
  },
  physical_violence: {
    label: 'Golpes o encierro',
    meaning: 'Puede repetirse y ser más grave, aunque te pida perdón.',
  },
  physical_attack: {
    label: 'Agresión física o retención',
    meaning: 'Es grave, aunque hayas logrado irte.',
  },
  separation: {
    label: 'Amenazas o persecución al alejarte',
    meaning: 'Que no acepte tu decisión aumenta el peligro.',
  },
  partner_pursuit: {
    label: 'Persecución de pareja o expareja',
    meaning: 'Es control, y puede venir antes de una agresión grave.',
  },
  stalking: { label: 'Acecho', meaning: 'Alguien conoce tus rutinas y te vigila una y otra vez.' },
  escalation: {
    label: 'El maltrato va en aumento',
    meaning: 'El peligro puede crecer, aunque haya días de calma.',
  },
  blackmail: {
    label: 'Amenazas o chantaje',
    meaning: 'Usa lo que más quieres para decidir por ti.',
  },
  coercive_control: {
    label: 'Celos, control o aislamiento',
    meaning: 'No es amor: te quita libertad y te deja sin apoyo.',
  },
  monitoring: {
    label: 'Vigilancia',
    meaning: 'Revisar tu celular o tu ubicación es una forma de control.',
  },
  intimidation: {
    label: 'Humillación o intimidación',
    meaning: 'Los insultos y el miedo hacen daño, aunque no haya golpes.',
  },
  unwanted_touching: {
    label: 'Tocamientos',
    meaning: 'Nadie puede tocarte sin tu permiso. Puede ser un delito.',
  },
  third_party_harassment: {
    label: 'El acoso llega a tu entorno',
    meaning: 'Buscar a tu gente o dañar tus cosas puede indicar que va en aumento.',
  },
  followed: { label: 'Persecución', meaning: 'Seguirte o cerrarte el paso es intimidación.' },
  work_harassment: {
    label: 'Acoso en el trabajo o el estudio',
    meaning: 'Tu puesto o tus notas no pueden depender de algo sexual.',
  },
  exposure_or_recording: {
    label: 'Exhibicionismo o grabación',
    meaning: 'Es una agresión, aunque no te toquen.',
  },
  unwanted_contact: {
    label: 'Acoso por mensajes o redes',
    meaning: 'La presión por el celular también hace daño.',
  },
  economic_control: {
    label: 'Control económico',
    meaning: 'Dejarte sin plata o sin papeles te hace depender de esa persona.',
  },
  verbal_harassment: {
    label: 'Acoso verbal o con gestos',
    meaning: 'Si no lo quieres, no es un piropo.',
  },
  avoidance: {
    label: 'El miedo limita tu vida',
    meaning: 'Tienes derecho a moverte por la ciudad sin miedo.',
  },
};
