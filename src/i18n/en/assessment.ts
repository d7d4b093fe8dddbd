import type { assessment as spanish } from '../es/assessment';

export const assessment: typeof spanish = {
  settings: {
    private: {
      title: 'Home or partner',
      description:
        'With your partner, ex-partner, a relative or someone you live with, wherever it happens.',
      introduction:
        'Think of your partner, ex-partner, a relative or someone you live with. We will say “that person”.',
    },
    public: {
      title: 'Public spaces',
      description:
        'With a stranger, boss, neighbour or classmate: in the street, on the bus, at work or online.',
      introduction:
        'Think about the last year: the street, transport, your work, your place of study or the internet.',
    },
  },
  list: {
    heroTitle: 'What you feel matters',
    heroMessage: 'If something changes, you can check again.',
    newCheck: 'New check',
    emptyTitle: 'No checks yet',
    emptyMessage:
      'A few questions help you understand what you are living through and what you can do.',
    historyTitle: 'Your checks',
    privacy: 'Your answers never leave this phone.',
    signCount_one: '{{count}} sign',
    signCount_other: '{{count}} signs',
    newSigns_one: 'New sign:',
    newSigns_other: 'New signs:',
    deleteLabel: 'Delete the check of {{date}}',
  },
  deletion: {
    title: 'Delete this check?',
    message: 'The answers and the result of {{date}} will be deleted. This cannot be undone.',
    done: 'Check deleted',
  },
  draft: {
    tag: 'Draft',
    resume: 'Resume check',
    save: 'Save draft',
    unreadable: 'You have a draft that we could not open.',
    saved: 'Draft saved',
    deleteLabel: 'Delete the draft',
    deleteTitle: 'Delete the draft?',
    deleteMessage: 'Your answers so far will be deleted. This cannot be undone.',
  },
  setting: {
    heading: 'Which situation do you want to check?',
    hint: 'If both apply, you can do one check and then the other.',
  },
  introduction: {
    title: 'Before you start',
    message: 'There are no right or wrong answers.',
    durationTitle: 'It takes about 3 minutes',
    durationMessage: '{{questionCount}} questions, best answered in private.',
    difficultyTitle: 'Some questions are hard',
    difficultyMessage: 'You can stop whenever you want.',
    privacyTitle: 'Nothing is kept unless you save it',
    privacyMessage: 'Nothing is sent. “Exit” erases whatever you have not saved.',
    start: 'Start',
  },
  writeFailed: 'Your answers are still here. Check that the phone has free space.',
  disclaimer: 'This is general guidance and does not replace a professional assessment.',
  question: {
    progress: 'Question {{questionNumber}} of {{questionCount}}',
    example: 'For example: {{example}}',
    singleEventHint: 'If it happened even once, answer Yes.',
    why: 'Why we ask',
    understood: 'Got it',
    previous: 'Back',
    next: 'Next',
    finish: 'See result',
  },
  answers: { yes: 'Yes', sometimes: 'Sometimes', unsure: 'I am not sure', no: 'No' },
  subjects: {
    treatment: 'How they treat you',
    money: 'Your money',
    control: 'Control',
    phone: 'Your phone',
    threats: 'Threats',
    body: 'Your body',
    feelings: 'How you feel',
    people: 'Your people',
    street: 'In the street',
    work: 'Work or study',
  },
  leave: {
    title: 'Finish later?',
    message: 'You can save a draft on this phone or discard your answers.',
    replaceMessage: 'You already have another draft. Saving this one replaces it.',
    resumedMessage: 'You can save your progress. If you discard it, your draft stays as it was.',
    failedTitle: 'The draft was not saved',
    stay: 'Stay here',
    unreadableMessage: 'You have another draft that cannot be opened. Saving this one replaces it.',
  },
};
