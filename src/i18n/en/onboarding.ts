import type { onboarding as spanish } from '../es/onboarding';

export const onboarding: typeof spanish = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  skip: 'Skip all',
  skipHint: 'Goes straight to Home. The PIN and discreet mode are in Settings.',
  languageHint: 'Changes the language of the app',
  privacy: {
    title: 'What is yours stays with you',
    message: 'Albor guides and supports you in Bogotá.',
    device: {
      title: 'Only on this phone',
      description: 'What you save stays here. You do not need an account.',
    },
    institutions: {
      title: 'No institution receives it',
      description: 'You decide when to ask for help.',
    },
    traces: {
      title: 'Calls and texts leave a trace',
      description: 'Calls and messages stay saved on your phone.',
    },
  },
  quickExit: {
    title: 'You can leave with one tap',
    message: 'In case someone comes near while you use the app.',
    button: {
      title: '“Exit” is always at the top',
      description: 'It blanks the screen and discards anything you have not saved.',
    },
    android: { title: 'The app hides', description: 'You return to your phone’s home screen.' },
    ios: {
      title: 'On iPhone it stays blank',
      description: 'The app cannot hide itself. You leave it as you would any other app.',
    },
    resume: {
      title: 'To come back',
      description: 'Press and hold the blank screen, or open the app again.',
    },
  },
  pin: {
    title: 'Would you like a PIN?',
    message: 'It is optional. You can also set it in Settings.',
    enabledTitle: 'Your PIN is on',
    enabledMessage: 'You can change or remove it in Settings.',
    lock: {
      title: 'It protects what you save',
      description: 'The app asks for it when it opens, and after a minute away.',
    },
    call: { title: 'Calling needs no PIN', description: 'The button is always at hand.' },
    recovery: {
      title: 'It cannot be recovered',
      description: 'If you forget it, the only way in is to delete your data.',
    },
  },
  appearance: {
    title: 'How should the app look?',
    message: 'In discreet mode it looks like a notes app.',
    standard: 'Standard',
    discreet: 'Discreet',
    note: 'It changes Home and the PIN screen. On your phone, the icon and the name Albor stay the same.',
    finish: 'Start',
  },
};
