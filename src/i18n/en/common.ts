import type { common as spanish } from '../es/common';

export const common: typeof spanish = {
  appName: 'Albor',
  discreetAppName: 'Notes',
  loading: 'Loading',
  actions: {
    call: 'Call',
    cancel: 'Cancel',
    clearText: 'Clear text',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    discard: 'Discard',
    goBack: 'Go back',
    notNow: 'Not now',
    openSystemSettings: 'Open phone settings',
    retry: 'Try again',
    save: 'Save',
  },
  features: {
    alert: 'Alert My Network',
    assessment: 'Self-check',
    contacts: 'Support Network',
    findHelp: 'Find Help',
    helplines: 'Helplines',
    rights: 'My Rights',
    safetyPlan: 'My safety plan',
    settings: 'Settings',
  },
  quickExit: {
    label: 'Exit',
    hint: 'Blanks the screen at once',
    coverLabel: 'Blank screen',
  },
  call: {
    callNumber: 'Call {{phone}}',
    buttonLabel: 'Emergency Call',
    longPressHint: 'Press and hold to dial at once',
    confirmTitle: 'Emergency Call',
    cityMessage: 'Police, ambulance and fire service. If you can, say where you are first.',
    customMessage: 'This is the number saved in Settings. You can also call 123.',
    manualTitle: 'Dial this number',
    manualMessage: 'The call did not start. You can dial from this phone or from another one.',
  },
  helpLinks: {
    information: { title: 'Get advice', description: 'Places where someone will listen' },
    health: { title: 'Get emergency care', description: 'Public hospitals and health centres' },
    protection: { title: 'Ask for protection', description: 'Comisarías de Familia and Fiscalía' },
    justice: { title: 'Where to report', description: 'Fiscalía and Casas de Justicia' },
    family: {
      title: 'Comisarías de Familia',
      description: 'Protection from a partner, ex-partner or relative',
    },
    non_family: {
      title: 'Fiscalía and Casas de Justicia',
      description: 'Protection from a stranger, boss or neighbour',
    },
  },
  storage: {
    saveFailed: 'It could not be saved. Check that the phone has free space and try again.',
    deleteFailed: 'The deletion did not finish. Try again.',
    retryFailed: 'It still does not open. Restarting the phone may help.',
    unreadableTitle: 'We could not open your data',
    unreadableMessage: 'Nothing has been deleted or changed. You can try again.',
    keyLostTitle: 'Your data can no longer be opened',
    keyLostMessage:
      'The phone lost the key that protected it. Nobody can read it. You can delete it and start again.',
    recordTitle: 'We could not open this part',
    eraseRecord: 'Delete this part and start again',
    eraseRecordTitle: 'Delete this part?',
    eraseRecordMessage:
      'What you had saved here will be lost. The rest of your data stays as it is.',
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you typed is not saved yet.',
    keepEditing: 'Keep editing',
  },
  deleteAll: {
    action: 'Delete all my data',
    title: 'Delete all your data?',
    message:
      'Everything you saved in the app is deleted, and so is the PIN. This cannot be undone. Calls and text messages stay on your phone.',
    confirm: 'Yes, delete everything',
  },
  unexpectedError: {
    title: 'Something went wrong in the app',
    message: 'What you saved is still there. You can try again.',
  },
};
