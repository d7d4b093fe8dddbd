import type { settings as spanish } from '../es/settings';

export const settings: typeof spanish = {
  sections: {
    protection: 'PIN and discretion',
    general: 'General',
    directory: 'Directory',
    data: 'Your data and the app',
  },
  appliedWithoutSaving:
    'You can carry on, but this setting was not saved. Check that the phone has free space.',
  pin: {
    create: 'Create a PIN',
    disabled: 'The app opens without a PIN',
    change: 'Change the PIN',
    enabled: 'The PIN is on',
    remove: 'Remove the PIN',
  },
  lockScreenAlert: {
    title: 'Alert without the PIN',
    description: 'For when you cannot speak or type',
    withoutContacts: 'The button will appear once you have a contact',
    confirmTitle: 'Alert without the PIN?',
    confirmMessage:
      'The button goes on the PIN screen. Anyone can tap it, and the SMS app will show them the recipients and your message.',
    confirm: 'Turn on',
  },
  discreetMode: { title: 'Discreet mode', description: 'Home looks like a notes app' },
  emergencyNumber: {
    title: 'Emergency number',
    cityLine: '{{phone}} · Bogotá’s line',
    current: 'The button now dials',
    label: 'Number',
    hint: '3 to 15 digits. Spaces and dashes are fine.',
    note: 'If you save another number, tapping the button still lets you choose 123.',
    reset: 'Reset to {{phone}}',
    saved: 'Number saved',
    errors: {
      invalidCharacters: 'It can only have digits, with no letters or extension.',
      invalidLength: 'The number must have 3 to 15 digits.',
    },
  },
  language: {
    title: 'Language',
    names: { es: 'Español', en: 'English' },
    note: 'The names and addresses of places are always shown in Spanish.',
  },
  privacyDescription: 'What is saved and what leaves a trace',
  deleteAllDescription: 'The app starts again as new',
  about: {
    title: 'About the app',
    description: 'Version and data credits',
    version: 'Version {{version}}',
    tagline: 'First light over the hills of Bogotá.',
    disclaimer:
      'Albor offers guidance, but does not replace legal, medical or psychological advice. Phone numbers and hours may have changed: if you can, call before you go.',
    sections: {
      institutions: 'Data on places',
      geography: 'Addresses and routes',
      design: 'Typeface and icons',
    },
    credits: {
      women: 'Casas de Igualdad and Manzanas del Cuidado',
      family: 'Comisarías de Familia',
      justice: 'Casas de Justicia',
      police: 'CAI and police stations',
      emergencyCare: 'Emergency care',
      healthNetwork: 'Health sites and their hours',
      other: 'Other hours, sites and services',
      streets: 'Streets and one Fiscalía site',
      transit: 'Routes and stops',
      neighborhoods: 'Neighbourhoods',
      localities: 'Localidades and sectors',
      typeface: 'Figtree typeface',
      icons: 'Ionicons',
    },
    note: 'The data comes from copies of public sources, such as Datos Abiertos Bogotá, and was adapted for the app. These organisations have not reviewed or endorsed it.',
  },
};
