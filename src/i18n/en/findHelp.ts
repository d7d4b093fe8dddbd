import type { findHelp as spanish } from '../es/findHelp';

export const findHelp: typeof spanish = {
  views: { label: 'How to show places', list: 'List', map: 'Map' },
  groups: {
    information: 'Information',
    health: 'Health care',
    protection: 'Protection measures',
    justice: 'Justice',
    police: 'Police',
  },
  search: {
    label: 'Search by name or localidad',
    placeholder: 'Name or localidad',
    close: 'Close the search',
  },
  origin: {
    addressLabel: 'Address or barrio',
    shortAddressLabel: 'Address',
    submit: 'Find this address',
    locate: 'Locate me',
    change: 'Change',
    approximate: 'Approximate',
    alternatives: 'Or did you mean…?',
    near: { device: 'Near your location', address: 'Near {{label}}' },
    from: { device: 'From your location', address: 'From {{label}}' },
    resolving: { device: 'Finding your location…', address: 'Finding the address…' },
  },
  permission: {
    title: 'Use your location?',
    message: 'It shows you what is nearest and how to get there. We do not store it.',
  },
  originErrors: {
    permission_denied: 'It works without your location too: you can type an address or a barrio.',
    permission_blocked:
      'The app has no permission to use your location. You can type an address or a barrio.',
    no_fix: 'We could not locate you. Check that location is on, or type an address.',
    not_found: 'We could not find that address. Try the barrio, or this form: Cra 24 # 18-90 Sur.',
    offline: 'Finding an address needs the internet. You can still search the list by localidad.',
    unavailable: 'We cannot find addresses right now. You can still search the list by localidad.',
  },
  offlineTitle: 'Offline: showing list',
  map: {
    offline: 'The map needs the internet. The addresses and phone numbers are still here.',
    unavailable: 'This version has no map. You can open each place in your maps app.',
    origin: 'Your starting point',
    cluster: '{{pinCount}} places. Zoom in',
    route: 'Route on the map',
  },
  results: {
    count_one: '{{count}} place',
    count_other: '{{count}} places',
    byDistance: 'Nearest first',
    byName: 'By name',
    unknownHours_one: '{{count}} place with unknown hours is not shown. It may be open.',
    unknownHours_other: '{{count}} places with unknown hours are not shown. They may be open.',
  },
  empty: {
    title: 'No places found',
    message: 'Try another word or fewer filters.',
    action: 'Show all places',
  },
  emptyOpenNow: {
    title: 'No places are listed as open',
    message: 'You can call a helpline or look at the other places.',
    action: 'Show places, open or not',
  },
  opening: {
    open: 'Open now',
    alwaysOpen: 'Open now · 24 h',
    closed: 'Closed now',
    unknown: 'Hours unknown',
  },
  callName: 'Call {{name}}',
  dialing: {
    steps: 'On the call: {{steps}}',
    option: 'option {{option}}',
    extension: 'ext. {{extension}}',
  },
  helplinesDescription: 'Get help by phone',
  helplines: {
    'linea-123': 'If you are in danger or need an ambulance',
    'linea-122': 'Report a crime by phone',
    'linea-purpura': 'Free advice by phone',
    'una-llamada-de-vida': 'Ask for protection from a partner, ex-partner or relative',
  },
  healthAdvice: 'Any emergency room (urgencias) must treat you, even if it is not on this list.',
};
