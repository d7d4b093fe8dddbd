import type { lock as spanish } from '../es/lock';

export const lock: typeof spanish = {
  title: 'Enter your PIN',
  alert: 'Alert',
  discreetAlert: 'Send',
  keypad: {
    deleteDigit: 'Delete the last digit',
    confirm: 'Confirm PIN',
    digitCount_one: '{{count}} digit entered',
    digitCount_other: '{{count}} digits entered',
  },
  wrongPin_one: 'That is not the PIN.\n{{count}} try left before a wait.',
  wrongPin_other: 'That is not the PIN.\n{{count}} tries left before a wait.',
  lockout: {
    title: 'Wait a moment',
    message: 'There were several wrong tries.\nYou can still call in the meantime.',
  },
  forgotten: {
    action: 'I forgot my PIN',
    title: 'The PIN cannot be recovered',
    message: 'The only way in without it is to delete all your data and start again.',
  },
  create: {
    title: 'Choose a PIN',
    message: '4 to 6 digits. Best if it is not a date or your phone’s passcode.',
    confirmTitle: 'Repeat the PIN',
    confirmMessage: 'If you forget it, the only way in is to delete your data.',
    mismatch: 'The two PINs do not match.\nYou can start again.',
    saveFailed: 'The PIN was not saved.\nCheck the phone’s free space.',
    done: 'PIN turned on',
  },
  currentPinTitle: 'Enter your current PIN',
  change: {
    message: 'Then you can choose a new one.',
    title: 'Choose a new PIN',
    done: 'PIN changed',
  },
  remove: {
    message: 'Without a PIN, anyone who has your phone can open the app.',
    done: 'PIN turned off',
  },
  offer: {
    title: 'Protect it with a PIN?',
    message: 'It is saved. Without a PIN, anyone who opens the app on this phone can see it.',
    accept: 'Create a PIN',
  },
};
