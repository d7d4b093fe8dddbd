export const questions = {
  private_intimidation: {
    text: '¿Esa persona te insulta, te humilla o te asusta con gritos o rompiendo cosas?',
    example: 'te dice que no sirves para nada o les da puños a las paredes.',
    reason:
      'El maltrato no siempre deja marcas. Humillar y asustar es violencia psicológica, y la ley también te protege de ella.',
  },
  private_economic_control: {
    text: '¿Te quita tu plata o tus documentos, o te impide trabajar o estudiar?',
    example: 'se queda con tu sueldo, te esconde la cédula o te pide cuentas de cada peso.',
    reason:
      'Sin plata ni papeles es más difícil decidir sobre tu vida. La ley reconoce ese control como violencia económica.',
  },
  private_coercive_control: {
    text: '¿Te cela, decide con quién puedes hablar o te aleja de tu gente?',
    example: 'te arma problema si visitas a tu familia o te dice cómo vestirte.',
    reason:
      'Los celos y el control se confunden con amor. Te van dejando sin apoyo y pueden indicar peligro aunque no haya golpes.',
  },
  private_monitoring: {
    text: '¿Revisa tu celular o vigila dónde estás sin que tú quieras?',
    example: 'te pide las claves, lee tus chats o te exige compartir tu ubicación.',
    reason:
      'Vigilarte es una forma de control. También puede significar que este teléfono no es seguro para pedir ayuda.',
  },
  private_blackmail: {
    text: '¿Te amenaza con quitarse la vida, quitarte a tus hijos, lastimar a tus mascotas o mostrar fotos íntimas?',
    example: 'te dice «si me dejas, no vuelves a ver a los niños».',
    reason:
      'Usar lo que más quieres para obligarte es violencia. Lo que esa persona decida hacer no es tu responsabilidad.',
  },
  private_escalation: {
    text: 'En los últimos meses, ¿te trata cada vez peor?',
    example: 'explota más seguido o hace cosas que antes no hacía.',
    reason:
      'Cuando el maltrato se vuelve más frecuente o más fuerte, el peligro puede crecer, aunque haya días de calma.',
  },
  private_separation: {
    text: '¿Alguna vez te ha amenazado o perseguido porque te alejaste o quisiste alejarte?',
    example: 'te dice que te vas a arrepentir o aparece donde te estás quedando.',
    reason:
      'Separarte puede ser uno de los momentos de más riesgo, sobre todo si esa persona te controla. Saberlo ayuda a prepararlo con apoyo.',
  },
  private_physical_violence: {
    text: '¿Alguna vez te ha golpeado, empujado, quemado o encerrado?',
    example: 'una cachetada, un jalón de pelo o dejarte bajo llave.',
    reason:
      'Una sola agresión cuenta, aunque no deje marcas o después te pida perdón. Puede repetirse y ser más grave.',
  },
  private_sexual_violence: {
    text: '¿Alguna vez te ha obligado a hacer algo sexual, o lo hizo cuando no podías decidir?',
    example: 'aceptaste por miedo, o estabas dormida o habías tomado.',
    reason:
      'Nadie puede obligarte, tampoco tu pareja. Tienes derecho a atención en salud gratis, sin importar cuándo pasó.',
  },
  private_strangulation: {
    text: '¿Alguna vez te ha apretado el cuello o te ha impedido respirar?',
    example: 'con las manos, el brazo o una almohada, así fueran unos segundos.',
    reason:
      'Es una de las señales más serias de peligro para tu vida. Puede causar daños por dentro sin dejar marcas.',
  },
  private_weapon: {
    text: '¿Alguna vez te ha amenazado o atacado con un cuchillo, ácido u otra arma, o te asusta que tenga un arma de fuego?',
    example: 'saca un cuchillo en una pelea o deja un arma a la vista.',
    reason:
      'Con un arma cerca, una agresión puede ser mortal. La amenaza cuenta aunque nunca la haya usado.',
  },
  private_death_threat: {
    text: '¿Alguna vez ha dicho que te va a matar o que va a lastimar a tus hijos o a alguien que quieres?',
    example: 'en persona o por mensaje, aunque luego diga que era en broma.',
    reason:
      'Estas amenazas se toman en serio. Son razón suficiente para pedir protección, sin esperar a que pase algo más.',
  },
  private_fear_for_life: {
    text: '¿Alguna vez has temido por tu vida a causa de esa persona?',
    example: 'te ha dado miedo dormirte o has pensado que sería capaz de matarte.',
    reason:
      'Tú conoces tu situación mejor que nadie. Tu miedo puede avisar de un peligro que estas preguntas no alcanzan a ver.',
  },
  private_dependants: {
    text: '¿Estás embarazada o tienes niñas o niños a tu cargo?',
    example: 'hijas, hijos, nietos u otros menores que cuidas.',
    reason:
      'Esta respuesta no cambia tu nivel de riesgo. Sirve para mostrarte opciones que también los incluyan.',
  },
  private_self_harm: {
    text: '¿Has pensado últimamente en hacerte daño o en quitarte la vida?',
    example: 'has sentido que no quieres seguir viviendo.',
    reason:
      'Vivir con miedo o dolor agota, y no tienes que cargarlo sola. Puedes llamar gratis al [linea-106], a cualquier hora.',
  },
  public_unsafe_route: {
    text: '¿Tienes que pasar por lugares oscuros o solos?',
    example: 'un puente peatonal, un potrero o un paradero sin luz.',
    reason:
      'Tu ruta no cambia tu nivel de riesgo ni te hace responsable de nada. Sirve para darte ideas para tus recorridos.',
  },
  public_verbal_harassment: {
    text: '¿Te han incomodado con comentarios, gestos o miradas sexuales?',
    example: 'silbidos o frases sobre tu cuerpo en la calle o el bus.',
    reason:
      'Que sea común no lo hace normal. Si no lo quieres, no es un piropo: es una forma de violencia.',
  },
  public_avoidance: {
    text: '¿Has cambiado rutas, horarios o actividades por miedo al acoso?',
    example: 'das una vuelta más larga o dejaste una clase de noche.',
    reason:
      'El acoso también hace daño cuando te quita libertad. Tienes derecho a moverte por la ciudad sin miedo.',
  },
  public_exposure_or_recording: {
    text: '¿Alguien te ha mostrado sus genitales o te ha grabado con intención sexual sin tu permiso?',
    example: 'se tocan frente a ti o te toman fotos por debajo de la ropa.',
    reason:
      'Puede haber violencia sexual sin que te toquen. Puedes pedir ayuda y contarlo a la Fiscalía.',
  },
  public_unwanted_touching: {
    text: '¿Alguien te ha tocado o rozado de forma sexual sin tu permiso?',
    example: 'te manosean o se te pegan a propósito en TransMilenio.',
    reason:
      'Es violencia sexual y puede ser un delito, aunque dure segundos o no hayas podido reaccionar.',
  },
  public_followed: {
    text: '¿Alguien te ha seguido o te ha cerrado el paso para asustarte?',
    example: 'se baja del bus detrás de ti o te sigue despacio en moto.',
    reason:
      'Seguirte o acorralarte es intimidación. Pensar antes a dónde ir puede ayudarte si vuelve a pasar.',
  },
  public_unwanted_contact: {
    text: '¿Alguien insiste en escribirte o llamarte aunque no quieres, o te presiona con fotos íntimas?',
    example: 'bloqueas a esa persona y vuelve a escribirte desde otra cuenta.',
    reason:
      'Lo que pasa por el celular también es violencia. Esa insistencia puede ser parte de un acoso más grave.',
  },
  public_work_harassment: {
    text: '¿Alguien de tu trabajo o estudio te hace propuestas o presiones sexuales que no quieres?',
    example: 'te ofrece un turno, un contrato o una nota a cambio de algo sexual.',
    reason:
      'Puede ser acoso sexual aunque pase una sola vez o venga de un compañero. Hay una ruta para presentar una queja.',
  },
  public_third_party_harassment: {
    text: '¿Alguien que te acosa ha dañado tus cosas o ha buscado a tu gente para llegar a ti?',
    example: 'te raya la puerta o les pregunta por ti a tus amigas.',
    reason: 'Cuando el acoso llega a tus cosas o a tu gente, puede estar aumentando.',
  },
  public_stalking: {
    text: '¿Una misma persona te ha asustado más de una vez al vigilarte o esperarte donde vives, trabajas o estudias?',
    example: 'la ves varios días frente a tu casa o a la salida del trabajo.',
    reason:
      'Que alguien conozca tus rutinas y vuelva una y otra vez es una señal seria, aunque no te haya tocado.',
  },
  public_partner_pursuit: {
    text: '¿Una pareja o expareja te ha perseguido o vigilado en la calle?',
    example: 'aparece donde estás sin que le hayas dicho, o manda a alguien a seguirte.',
    reason:
      'Que te persiga una pareja o expareja es una señal seria de peligro, sobre todo después de terminar.',
  },
  public_threat: {
    text: '¿Te han amenazado con matarte, violarte o herirte?',
    example: 'en persona, por redes o con una razón que te mandaron.',
    reason:
      'Una amenaza es razón suficiente para pedir protección. No tienes que esperar a que la cumplan.',
  },
  public_weapon: {
    text: '¿Te han amenazado o atacado con un arma, ácido o fuego?',
    example: 'te mostraron una navaja o dijeron que te iban a quemar.',
    reason:
      'Las armas y los químicos pueden causar daños muy graves. La amenaza cuenta aunque no los hayan usado.',
  },
  public_physical_attack: {
    text: '¿Te han golpeado, retenido o intentado llevar a la fuerza?',
    example: 'te agarraron, te jalaron hacia un carro o no te dejaron bajar.',
    reason:
      'Es una agresión grave aunque hayas logrado irte o no tengas marcas. Puedes pedir atención y protección.',
  },
  public_sexual_violence: {
    text: '¿Te han forzado o intentado forzar a algo sexual, o crees que te drogaron?',
    example: 'no pararon cuando lo pediste, o despertaste sin recordar qué pasó.',
    reason:
      'Es una urgencia médica y nunca es tu culpa. Deben atenderte gratis, sin importar cuándo pasó.',
  },
};
