import type { directory as spanish } from '../es/directory';

export const directory: typeof spanish = {
  outdated: 'Directory may be out of date ({{date}})',
  refresh: {
    action: 'Refresh directory',
    date: 'Data from {{date}}',
    refreshing: 'Refreshing…',
    current: 'Up to date',
    failed: 'Could not refresh',
    failedHint: 'You can keep using this copy and try again when you are online.',
    currentMessage: 'The directory is up to date.',
    failedMessage: 'Could not refresh. Try again when you are online.',
  },
  helplines: {
    traces:
      'Calls and WhatsApp chats stay on your phone. If someone checks it, you can delete them afterwards.',
    whatsapp: 'Chat on WhatsApp',
    whatsappFailed: 'WhatsApp did not open. The number is {{phone}}.',
    menuOption: 'Choose option {{option}}',
    sources: 'Sources of these details',
    emptyTitle: 'This copy has no helplines',
    emptyMessage: 'The emergency call still works.',
  },
};
