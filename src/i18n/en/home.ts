import type { home as spanish } from '../es/home';

export const home: typeof spanish = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', night: 'Good evening' },
  contactCount_one: '{{count}} contact',
  contactCount_other: '{{count}} contacts',
  standard: {
    tagline: 'You decide when and how to ask\u00a0for\u00a0help.',
    alertTitle: 'Alert My Network',
    alertRecipients_one: 'Text your location to {{count}} person',
    alertRecipients_other: 'Text your location to {{count}} people',
    alertEmpty: 'First choose who to tell',
    assessment: { title: 'Self-check', description: 'Recognise the signs' },
    rights: { title: 'My Rights', description: 'What you are owed' },
    findHelp: { title: 'Find Help', description: 'Places near you' },
    contacts: { title: 'Support Network', description: 'People you trust' },
    helplines: { title: 'Helplines', description: 'Talk to someone now' },
    tabs: { Home: 'Home', AssessmentList: 'Check', Rights: 'Rights', FindHelp: 'Help' },
  },
  discreet: {
    tagline: 'Your lists and reading, always\u00a0at\u00a0hand.',
    alertTitle: 'Send a message',
    alertRecipients_one: 'To {{count}} person',
    alertRecipients_other: 'To {{count}} people',
    alertEmpty: 'Add a contact first',
    assessment: { title: 'Lists', description: 'To go through' },
    rights: { title: 'Reading', description: 'For a quiet moment' },
    findHelp: { title: 'Places', description: 'Useful addresses' },
    contacts: { title: 'Contacts', description: 'Your people' },
    helplines: { title: 'Phone numbers', description: 'Useful numbers' },
    tabs: { Home: 'Home', AssessmentList: 'Lists', Rights: 'Reading', FindHelp: 'Places' },
  },
};
