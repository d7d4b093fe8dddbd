import type { privacy as spanish } from '../es/privacy';

export const privacy: typeof spanish = {
  title: 'Privacy',
  headline: 'What is yours stays with you',
  summary: 'No account and no adverts. The app reports nothing to any institution.',
  sections: {
    device: 'What stays on your phone',
    network: 'What leaves your phone',
    traces: 'The traces that remain',
    limits: 'What the PIN does not stop',
  },
  facts: {
    records: {
      title: 'Everything you save',
      description:
        'Your checks, plan, contacts, alerts and settings are encrypted: they open only with a key that this phone keeps.',
    },
    backup: {
      title: 'There is no cloud copy',
      description: 'If you lose the phone or delete the app, nobody can recover that data.',
    },
    server: {
      title: 'To our server',
      description:
        'The address you search for, and the start and end of a route. In those requests and in directory updates it sees your IP, the number of your connection. It keeps no record of any of this.',
    },
    map: {
      title: 'To Google or Apple',
      description:
        'If you open a map, they see your IP, the area you look at and data that can identify the phone. The phone may also ask them to work out where you are.',
    },
    alert: {
      title: 'To your support network',
      description:
        'Only the SMS that you send, with the time and your location. It goes through your carrier, and your contacts may see who else you sent it to.',
    },
    calls: {
      title: 'Calls and messages',
      description:
        'They stay on your phone and may appear on the bill. Replies may show while the phone is locked.',
    },
    otherApps: {
      title: 'Maps and browser',
      description: 'If you open a place or a link in another app, it may stay in its history.',
    },
    installation: {
      title: 'The app itself',
      description:
        'The name Albor and its icon show on your phone and in the store’s history, in discreet mode too.',
    },
    deletion: {
      title: 'Deleting your data does not remove these traces',
      description: 'The app cannot delete what is stored outside it.',
    },
    spyware: {
      title: 'Being watched or forced',
      description:
        'It does not stop spyware that records the screen, or someone who forces you to open the app.',
    },
    reset: {
      title: 'Having your data deleted',
      description:
        'Anyone who has your phone can delete it without the PIN. They will not read it, but can then see what the app is for.',
    },
  },
  monitoring: {
    title: 'If you think your phone is watched',
    message:
      'It is safer to ask for help from a phone that person has never used. Removing spyware can alert them, so it helps to prepare your safety plan first.',
  },
};
