export const lock = {
  title: 'Escribe tu PIN',
  alert: 'Alertar',
  discreetAlert: 'Enviar',
  keypad: {
    deleteDigit: 'Borrar el último número',
    confirm: 'Confirmar PIN',
    digitCount_one: '{{count}} número escrito',
    digitCount_other: '{{count}} números escritos',
  },
  wrongPin_one: 'Ese no es el PIN.\nQueda {{count}} intento antes de una espera.',
  wrongPin_other: 'Ese no es el PIN.\nQuedan {{count}} intentos antes de una espera.',
  lockout: {
    title: 'Espera un momento',
    message: 'Hubo varios intentos fallidos.\nMientras tanto, sí puedes llamar.',
  },
  forgotten: {
    action: 'Olvidé mi PIN',
    title: 'El PIN no se puede recuperar',
    message: 'La única forma de entrar sin él es borrar todos tus datos y empezar de nuevo.',
  },
  create: {
    title: 'Elige un PIN',
    message: 'De 4 a 6 números. Mejor si no es una fecha ni la clave del teléfono.',
    confirmTitle: 'Repite el PIN',
    confirmMessage: 'Si lo olvidas, solo podrás entrar borrando tus datos.',
    mismatch: 'Los dos PIN no coinciden.\nPuedes empezar de nuevo.',
    saveFailed: 'El PIN no se guardó.\nRevisa si el teléfono tiene espacio.',
    done: 'PIN activado',
  },
  currentPinTitle: 'Escribe tu PIN actual',
  change: {
    message: 'Después podrás elegir uno nuevo.',
    title: 'Elige un PIN nuevo',
    done: 'PIN cambiado',
  },
  remove: {
    message: 'Sin PIN, quien tenga tu teléfono podrá abrir la app.',
    done: 'PIN desactivado',
  },
  offer: {
    title: '¿Protegerlo con un PIN?',
    message: 'Quedó guardado. Sin PIN, quien abra la app en este teléfono puede verlo.',
    accept: 'Crear un PIN',
  },
};
