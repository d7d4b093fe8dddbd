import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS, SAMPLE_FULL_CONTACT_LIST } from '../../dev/samples/contacts';
import type { Scenario } from '../../dev/scenario';
import type { ContactPickerResult } from '../../src/platform/contactPickerService';
import { pressControl, renderApp, typeText } from '../support/renderApp';

const LOCATION_OFFER_TITLE = 'Include your location in alerts?';

async function openSupportNetwork(...options: Parameters<typeof renderApp>) {
  const app = await renderApp(...options);
  await pressControl('Support Network');
  return app;
}

async function openNewContactForm(scenario?: Scenario) {
  const app = await openSupportNetwork({ contacts: SAMPLE_CONTACTS, ...scenario });
  await pressControl('Add contact');
  return app;
}

async function saveContact(name: string, phone: string) {
  await typeText('Name', name);
  await typeText('Phone', phone);
  await pressControl('Save');
}

async function pickContact(contactPickerResult: ContactPickerResult) {
  const app = await openNewContactForm({ device: { contactPickerResult } });
  await pressControl('Choose from my contacts');
  return app;
}

test('a typed contact is listed after a restart', async () => {
  const { restartApp } = await openNewContactForm();
  await typeText('Relationship (optional)', 'Aunt');
  await saveContact('Rosa', '+57 300 0000020');

  await restartApp();
  await pressControl('Support Network');

  expect(screen.getByText('300 000 0020 · Aunt')).toBeOnTheScreen();
});

test('shows an error for each invalid field', async () => {
  await openNewContactForm();

  await saveContact('', '12345');

  expect(screen.getByText('The name is missing.')).toBeOnTheScreen();
  expect(screen.getByText('The number must have 7 to 15 digits.')).toBeOnTheScreen();
});

test('rejects a saved number in another format', async () => {
  await openNewContactForm();

  await saveContact('Rosa', '(300) 000-0001');

  expect(screen.getByText('You already saved this number as Mamá.')).toBeOnTheScreen();
});

test('notes that a typed landline cannot receive SMS', async () => {
  await openNewContactForm();

  await typeText('Phone', '601 200 0000');

  expect(screen.getByText(/landline: it cannot receive SMS/)).toBeOnTheScreen();
});

test('saves a landline and tags it in the list', async () => {
  await openNewContactForm();

  await saveContact('Inés', '601 200 0000');

  expect(screen.getByText('Landline: no SMS')).toBeOnTheScreen();
});

test('an edited contact may keep its own number', async () => {
  await openSupportNetwork({ contacts: SAMPLE_CONTACTS });
  await pressControl('Paola');

  await typeText('Name', 'Pao');
  await pressControl('Save');

  expect(screen.getByText('Pao')).toBeOnTheScreen();
  expect(screen.queryByText('Paola')).toBeNull();
});

test('deletes a contact after confirmation', async () => {
  await openSupportNetwork({ contacts: SAMPLE_CONTACTS });
  await pressControl('Paola');

  await pressControl('Delete contact');
  await pressControl('Delete');

  expect(screen.getByText('Your contacts · 2 of 10')).toBeOnTheScreen();
  expect(screen.queryByText('Paola')).toBeNull();
});

test('explains the limit instead of offering an eleventh contact', async () => {
  await openSupportNetwork({ contacts: SAMPLE_FULL_CONTACT_LIST });

  expect(screen.getByText(/10 contacts, the maximum/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add contact' })).toBeNull();
});

test('a failed save is reported and keeps the typed values', async () => {
  await openNewContactForm({ device: { storageFault: 'writeFails' } });

  await saveContact('Rosa', '300 000 0020');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa');
});

test('Back asks before it discards typed values', async () => {
  const { pressBack } = await openNewContactForm();
  await typeText('Name', 'Rosa');

  await pressBack();
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa');
});

test('Discard closes the form without saving', async () => {
  await openNewContactForm();
  await typeText('Name', 'Rosa');

  await pressControl('Go back');
  await pressControl('Discard');

  expect(screen.getByText('Your contacts · 3 of 10')).toBeOnTheScreen();
});

test('offers the location permission after the first contact', async () => {
  await openNewContactForm({ contacts: [] });

  await saveContact('Rosa', '300 000 0020');

  expect(screen.getByText(LOCATION_OFFER_TITLE)).toBeOnTheScreen();
});

test('accepting the offer requests the location permission', async () => {
  const { device } = await openNewContactForm({ contacts: [] });
  await saveContact('Rosa', '300 000 0020');

  await pressControl('Allow location');

  expect(device.getState().locationPermission).toBe('granted');
});

test('Not now shows no permission prompt', async () => {
  const { device } = await openNewContactForm({ contacts: [] });
  await saveContact('Rosa', '300 000 0020');

  await pressControl('Not now');

  expect(device.getState().locationPromptCount).toBe(0);
});

test.each<[string, Scenario]>([
  ['after a later contact', {}],
  ['when it is already granted', { contacts: [], device: { locationPermission: 'granted' } }],
])('does not offer the location permission %s', async (_, scenario) => {
  await openNewContactForm(scenario);

  await saveContact('Rosa', '300 000 0020');

  expect(screen.getByText('Rosa')).toBeOnTheScreen();
  expect(screen.queryByText(LOCATION_OFFER_TITLE)).toBeNull();
});

test('a picked contact with one distinct number fills the form', async () => {
  await pickContact({ kind: 'picked', name: 'Rosa', phones: ['+573000000020', '300 0000020'] });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('300 000 0020');
});

test('a picked contact with several numbers offers a choice', async () => {
  await pickContact({ kind: 'picked', name: 'Rosa', phones: ['3000000020', '3000000021'] });

  await pressControl('300 000 0021');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('300 000 0021');
});

test('Android Back closes the choice of numbers and keeps the form', async () => {
  const phones = ['3000000020', '3000000021'];
  const { pressBack } = await pickContact({ kind: 'picked', name: 'Rosa', phones });

  await pressBack();

  expect(screen.getByRole('heading', { name: 'New contact' })).toBeOnTheScreen();
});

test('explains a picked contact without a number', async () => {
  await pickContact({ kind: 'picked', name: 'Rosa', phones: [] });

  expect(screen.getByText(/That contact has no number/)).toBeOnTheScreen();
});

test('typing works after the contacts permission is denied', async () => {
  await pickContact({ kind: 'denied', canAskAgain: true });

  await saveContact('Rosa', '300 000 0020');

  expect(screen.getByText('Your contacts · 4 of 10')).toBeOnTheScreen();
});

test('a permanent denial links to the system settings', async () => {
  const { device } = await pickContact({ kind: 'denied', canAskAgain: false });

  await pressControl('Open phone settings');

  expect(device.getState().systemSettingsOpenCount).toBe(1);
});

test('explains a picker that fails to open', async () => {
  const contactPicker = { pickContact: () => Promise.reject(new Error('No picker activity')) };
  await openSupportNetwork({}, { services: { contactPicker } });
  await pressControl('Add contact');

  await pressControl('Choose from my contacts');

  expect(screen.getByText(/could not open your contacts/)).toBeOnTheScreen();
});
