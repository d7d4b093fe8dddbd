import type { settings as spanish } from '../es/settings';

export const settings: typeof spanish = {
  sections: {
    protection: 'PIN and discretion',
    general: 'General',
    directory: 'Places and rights',
    data: 'Your data and the app',
  },
  appliedWithoutSaving:
    'You can carry on, but this setting was not saved. Check that the phone has free space.',
  pin: {
    create: 'Create a PIN',
    disabled: 'The app now opens without a PIN',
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
    current: 'The call button dials this number',
    label: 'Number',
    hint: '3 to 15 digits. Spaces and dashes are fine.',
    note: 'The app cannot check that another number will answer, so tapping the button also offers 123.',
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
      security: 'Casas de Justicia. CAI and police stations (CC BY-SA 4.0)',
      health: 'Emergency care. Public network and providers (CC BY 4.0)',
      other: 'Some opening hours, sites and services',
      streets: 'Streets, routes and one Fiscalía site (ODbL 1.0)',
      transit: 'Routes and stops (CC BY-SA 4.0)',
      areas: 'Localities and sectors. Legalised neighbourhoods (CC BY 4.0)',
      typeface: 'The Figtree Project Authors (SIL OFL 1.1)',
      icons: 'Ionic (MIT licence)',
    },
    note: 'The data comes from copies of public sources, such as Datos Abiertos Bogotá, and was adapted for the app. These organisations have not reviewed or endorsed it.',
  },
};
