import type { contacts as spanish } from '../es/contacts';

export const contacts: typeof spanish = {
  emptyTitle: 'Who do you trust?',
  emptyMessage: 'Choose up to {{limit}} people to alert by SMS. They do not need this app.',
  listTitle: 'Your contacts · {{contactCount}}\u00a0of\u00a0{{limit}}',
  add: 'Add contact',
  limitReached: 'You have {{limit}} contacts, the maximum. To add another, you can delete one.',
  phoneTag: { landline: 'Landline: no SMS', unrecognized: 'May not get SMS' },
  phoneNote: {
    landline: 'This is a landline: it cannot receive SMS. You can save it for calls.',
    unrecognized:
      'This does not look like a mobile and may not receive SMS. Colombian mobiles have 10 digits; foreign ones start with + and the country code.',
  },
  alertSectionTitle: 'Your alert',
  agreements: {
    title: 'What to agree with each contact',
    groupNote:
      'An SMS to several people may become a group chat, and their replies may show on your screen.',
    response: {
      title: 'What to do with your alert',
      description:
        'To call 123 and give your location. Not to confront that person or call you back, unless you agree on it.',
    },
    codeWord: {
      title: 'A code word',
      description: 'A phrase or signal that means “call the police”.',
    },
    neighbors: {
      title: 'If they live nearby',
      description: 'To call the police if they hear violence.',
    },
    secrecy: {
      title: 'Keeping it between you',
      description: 'Not to tell that person anything.',
    },
  },
  locationOffer: {
    title: 'Include your location in alerts?',
    message: 'Allowing it now saves time later. It is used only while the app is open.',
  },
  form: {
    addTitle: 'New contact',
    editTitle: 'Edit contact',
    name: 'Name',
    namePlaceholder: 'What you call them',
    phone: 'Phone',
    phoneHint: 'For another country, start with + and the country code.',
    relationship: 'Relationship (optional)',
    relationshipPlaceholder: 'Sister, friend…',
    privacyNote: 'Saved on this phone only. We do not tell them they are in your network.',
    saved: 'Contact saved',
  },
  errors: {
    nameRequired: 'The name is missing.',
    tooLong: 'It can have up to {{limit}} characters.',
    phoneCharacters: 'Type only the number, without letters or an extension.',
    phoneLength: 'The number must have 7 to 15 digits.',
    phoneDuplicate: 'You already saved this number as {{name}}.',
  },
  picker: {
    action: 'Choose from my contacts',
    reason: 'We copy only the name and number you choose',
    denied: 'The app has no permission to see your contacts. You can type the details below.',
    failed: 'We could not open your contacts. You can type the details below.',
    noPhone: 'That contact has no number. You can type it below.',
    choosePhone: 'Which number do you want to use?',
  },
  deletion: {
    action: 'Delete contact',
    title: 'Delete {{name}}?',
    message: 'They will no longer get your alerts. The contacts on your phone do not change.',
    done: 'Contact deleted',
  },
};
