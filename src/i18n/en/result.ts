import type { result as spanish } from '../es/result';
import { signs } from './signs';

export const result: typeof spanish = {
  title: 'Your result',
  levels: { low: 'Low', medium: 'Medium', high: 'High' },
  levelLabels: { low: 'Low risk', medium: 'Medium risk', high: 'High risk' },
  urgentLevelLabels: { low: 'Serious signs · low level', medium: 'Serious signs · medium level' },
  summaries: {
    noSigns: {
      title: 'What you feel counts too',
      message:
        'Your answers do not show the signs we asked about. That does not rule out risk. If something frightens you, trust what you feel and seek advice.',
    },
    low: {
      title: 'What is happening to you matters',
      message:
        'You marked situations that can be violence. Even if they are few, they can get worse. It is not your fault, and you can ask for help now.',
    },
    medium: {
      title: 'There are several signs of violence',
      message:
        'There can be danger even if nobody hits you. It is not your fault. Today you can talk to Línea Púrpura and prepare a safety plan.',
    },
    urgent: {
      title: 'Your answers show serious signs',
      message:
        'Whatever the level, your life or your health may be in danger. It is not your fault. You can seek help today.',
    },
    high: {
      title: 'This is serious, and it is not your fault',
      message:
        'There are signs of serious danger. If you are in danger now, call [linea-123]. If you can talk safely, seek support today. You decide the next step.',
    },
  },
  sections: {
    immediate: 'First things first',
    signs: 'Signs in your answers',
    actions: 'What you can do today',
    advice: 'More steps for your situation',
  },
  changes: {
    title: 'Since your previous check',
    noNewSigns: 'There are no new signs. That does not rule out risk.',
  },
  signList: {
    urgent: 'Serious',
    new: 'New',
    uncertain: 'You are not sure',
    showAll: 'Show all {{signCount}} signs',
    unknown: 'Another sign you marked',
  },
  signTypes: {
    physical: 'Physical violence',
    sexual: 'Sexual violence',
    psychological: 'Psychological violence',
    economic: 'Economic violence',
    warning: 'Warning sign',
    health: 'Mental health',
  },
  purpleLine: {
    title: 'Línea Púrpura',
    message: 'Someone will listen and advise you for free, at any hour, on [linea-purpura].',
    call: 'Call Línea Púrpura',
  },
  alertDescription: 'A text message to people you trust',
  notes: {
    emergency:
      'If you are in danger, or someone breaks a protection order and comes near you, call [linea-123]. If you are under 18, call [linea-141]. Calls stay in your phone’s history.',
    otherSetting:
      'If the person who worries you is your partner, ex-partner or a relative, you can also do the “Home or partner” check.',
  },
  saving: {
    done: 'Result saved',
    openList: 'See my checks',
    failedTitle: 'The result was not saved',
    unreadable:
      'Your earlier checks do not open, and saving this one would erase them. You can keep reading your result and sort it out later in Self-check.',
    limitReached:
      'You already have {{limit}} checks, the most that fit. To save this one, you can delete the oldest.',
    replaceOldest: 'Delete the oldest and save',
  },
  leave: {
    title: 'Discard this result?',
    message: 'If you discard it, it is not kept on this phone.',
    discard: 'Yes, discard',
    save: 'Save it',
    stay: 'Keep reading',
  },
  advice: {
    selfHarm: {
      title: 'You do not have to face this alone',
      message:
        'You can call [linea-106] for free, at any hour. If you feel you might hurt yourself now, call [linea-123].',
    },
    strangulation: {
      title: 'Pressure on the neck is an emergency',
      message:
        'It is a sign of danger to your life and can cause internal harm without marks. If it was recent, get emergency care even if you feel fine.\nIf you struggle to breathe, swallow, speak or move, or you fainted, call [linea-123]. If it was a while ago, tell a health worker.',
    },
    sexualViolence: {
      title: 'Medical care, ideally within 72 hours',
      message:
        'Get emergency care as soon as you can. In the first 72 hours they can give you medicine to prevent HIV, and for up to 5 days there are ways to prevent a pregnancy.\nIf more time has passed, they must still treat you. It is free and you do not need to report, though the hospital must inform the authorities.',
    },
    monitoredPhone: {
      title: 'This phone may not be safe',
      message:
        'That person may see what you do here. If you can, ask for help from another phone. Consider whether it is safe to keep this result.',
    },
    threats: {
      title: 'Ask for protection now',
      message:
        'Threats and your fear are reason enough. You do not have to wait for anything else to happen.',
    },
    injuries: {
      title: 'Look after your health',
      message:
        'If you are in pain or injured, get emergency care. You can ask for protection even with no marks.',
    },
    separation: {
      title: 'If you leave, do it with support',
      message:
        'Danger can rise during and after a separation. It is safer not to tell that person your plans or meet them alone.',
    },
    controlPattern: {
      title: 'Take the control seriously',
      message:
        'Together, these signs can mean serious danger even if nobody hits you, above all if you plan to separate or just have.',
    },
    protectionMeasures: {
      title: 'Learn about protection measures',
      message:
        'They are orders to stop the violence, including psychological and economic violence. Asking is free. That person will be told and summoned, so get help to plan your safety first.',
    },
    stalking: {
      title: 'Keep a record',
      message:
        'If it is safe, note the dates and keep the messages. You can tell someone you trust and ask the Fiscalía, the prosecutor’s office, for protection.',
    },
    sexualHarassment: {
      title: 'Get care and, if you wish, report it',
      message:
        'Being touched, filmed or flashed is sexual violence and not your fault. You can call [linea-123] when it happens, ask for health care and report it.',
    },
    workHarassment: {
      title: 'File a complaint',
      message: 'You can do so where you work or study, or go straight to the Fiscalía.',
    },
    streetHarassment: {
      title: 'Talk about the harassment',
      message: 'It is a form of violence. You can ask for advice and tell the Fiscalía.',
    },
    dependants: {
      title: 'Include your children',
      message:
        'Protection can cover them too. If you are pregnant and were hit, get emergency care.',
    },
    followed: {
      title: 'Head for a busy place',
      message:
        'If you think you are being followed, go into a busy place and call [linea-123]. The responsibility is always the aggressor’s.',
    },
  },
  signs,
};
