import type { rights as spanish } from '../es/rights';

export const rights: typeof spanish = {
  startHere: 'Start here',
  heroTitle: 'You have the right to live without violence',
  situationsTitle: 'What is happening to you?',
  topicsTitle: 'All topics',
  search: {
    label: 'Search your rights',
    placeholder: 'Search: kids, work…',
    resultCount_one: '{{count}} topic may help',
    resultCount_other: '{{count}} topics may help',
    privacy: 'The app does not save or send what you search for.',
    noMatchTitle: 'We did not find that topic',
    noMatchMessage: 'You can try other words, such as “threatens me” or “children”.',
    showAll: 'See all topics',
  },
  situation: {
    readTopic: 'See what you can do',
    otherTopics: 'This may also help',
    inDanger: 'In danger now?',
    talkTitle: 'If you would rather talk to someone',
    helplinesDescription: 'By phone or WhatsApp',
  },
  situations: {
    physicalViolence: {
      label: 'I am hit or\nthreatened',
      title: 'If someone hits or threatens you',
      message: 'It is not your fault. You can ask for help even if it happened only once.',
    },
    psychologicalViolence: {
      label: 'I am put down\nor controlled',
      title: 'If someone humiliates or controls you',
      message: 'Insults and control are violence too, even though they leave no marks.',
    },
    sexualViolence: {
      label: 'I was sexually\nassaulted',
      title: 'If you were forced into something sexual',
      message:
        'We believe you. It is violence even if it was your partner or it happened long ago.',
    },
    leavingHome: {
      label: 'I want to\nleave home',
      title: 'If you want to leave home',
      message: 'You decide whether to leave, and when. You can get help to prepare.',
    },
    childrenOrMoney: {
      label: 'I fear for my\nkids or money',
      title: 'If your children or money are used against you',
      message: 'You can ask for help even if you depend on that person for money.',
    },
    digitalViolence: {
      label: 'I am abused\nonline',
      title: 'If your photos or accounts are used against you',
      message: 'It is not your fault, even if you sent the photos or shared the password.',
    },
    streetHarassment: {
      label: 'I am harassed\nin the street',
      title: 'If you are harassed in the street or on the bus',
      message: 'The time, the place and your clothes do not matter. It is not your fault.',
    },
    workHarassment: {
      label: 'It happens at\nwork or school',
      title: 'If you are harassed where you work or study',
      message: 'You do not have to put up with it to keep your job or your grades.',
    },
    measureBreached: {
      label: 'My protection\norder is ignored',
      title: 'If your protection measure is ignored',
      message: 'You were right to ask for it. Obeying it is that person’s duty.',
    },
    helpRefused: {
      label: 'I was refused\nhelp',
      title: 'If you asked for help and were refused',
      message: 'You were right to ask for help. There are other places to turn to.',
    },
    migrant: {
      label: 'I come from\nabroad',
      title: 'If you come from another country',
      message: 'You have the right to live without violence here too.',
    },
    helpingSomeone: {
      label: 'It happens to\nsomeone else',
      title: 'If it is happening to another woman',
      message: 'Your support counts, even if you do not have all the answers.',
    },
  },
  topic: {
    readingTime: '{{minutes}} min read',
    summary: 'In short',
    quotation: 'You can say',
    whatToSay: 'What to say',
    whatToSayHint: 'If speaking is hard, you can show this screen.',
    whereToGo: 'Where to go',
    related: 'Related topics',
    sources: 'Laws and sources',
    sourcesDate: 'Date of the sources: {{date}}',
    disclaimer: 'This is general information. It does not replace a lawyer’s advice on your case.',
    missingTitle: 'This topic is no longer here',
    missingMessage: 'We have updated the information. You can see the current topics.',
  },
  webLink: {
    browser: {
      title: 'Open {{host}}?',
      message:
        'The page stays in your browser history. If someone checks your phone, you can delete it afterwards.',
      action: 'Open the page',
    },
    whatsapp: {
      title: 'Open WhatsApp?',
      message:
        'The chat stays in your WhatsApp, and the link may stay in your browser. If someone checks your phone, you can delete them afterwards.',
      action: 'Open WhatsApp',
    },
    failed: 'The link could not be opened on this phone.',
  },
};
