import { screen } from '@testing-library/react-native';

import type { DeviceState } from '../../dev/fakes/fakeDevice';
import {
  SAMPLE_ALERT_EVENTS,
  SAMPLE_CONTACTS,
  SAMPLE_FULL_CONTACT_LIST,
} from '../../dev/samples/contacts';
import type { Scenario } from '../../dev/scenario';
import { advanceTime, longPressButton, pressControl, renderApp } from '../support/renderApp';

const MAP_URL = 'https://maps.google.com/?q=4.59808,-74.07604';
const MESSAGE_WITHOUT_LINK = 'I need help. Call 123. Do not call me back.\n9:41 a.m.';
const MESSAGE = `${MESSAGE_WITHOUT_LINK} I am at ${MAP_URL}`;

async function openAlert(deviceState: Partial<DeviceState> = {}, scenario: Scenario = {}) {
  const app = await renderApp({
    contacts: SAMPLE_CONTACTS.slice(0, 2),
    device: { locationPermission: 'granted', ...deviceState },
    ...scenario,
  });
  await pressControl('Alert My Network');
  const getMessages = () => app.device.getState().composedMessages.map(({ message }) => message);
  return { ...app, getMessages };
}

async function sendAlert(deviceState?: Partial<DeviceState>, scenario?: Scenario) {
  const app = await openAlert(deviceState, scenario);
  await pressControl('Send alert');
  return app;
}

test('acceptance check 6: without contacts, Alert links to Add contacts and opens no composer', async () => {
  const { getMessages } = await openAlert({}, { contacts: [] });

  await pressControl('Add contacts');

  expect(screen.getByRole('heading', { name: 'Support Network' })).toBeOnTheScreen();
  expect(getMessages()).toEqual([]);
});

test('acceptance check 7: Send opens the composer for both contacts with the template, the time and a map link', async () => {
  const { device } = await sendAlert();

  expect(device.getState().composedMessages).toEqual([
    { phones: ['+573000000001', '+573000000002'], message: MESSAGE },
  ]);
});

test('addresses all ten contacts', async () => {
  const { device } = await sendAlert({}, { contacts: SAMPLE_FULL_CONTACT_LIST });

  expect(device.getState().composedMessages[0]?.phones).toHaveLength(10);
});

test('shows the recipients and the message while the fix is pending', async () => {
  await openAlert({ currentFix: 'hangs' });

  expect(screen.getByText(/Doña Gloria/)).toBeOnTheScreen();
  expect(screen.getByText(MESSAGE_WITHOUT_LINK)).toBeOnTheScreen();
});

test('shows no permission prompt by itself', async () => {
  const { device } = await sendAlert({ locationPermission: 'undetermined' });

  expect(device.getState().locationPromptCount).toBe(0);
});

test('sends without a link when the permission is missing', async () => {
  const { getMessages } = await sendAlert({ locationPermission: 'undetermined' });

  expect(getMessages()).toEqual([MESSAGE_WITHOUT_LINK]);
});

test('Allow location adds the link to the message', async () => {
  await openAlert({ locationPermission: 'undetermined' });

  await pressControl('Allow location');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('sends at once when the permission request never settles', async () => {
  const { getMessages } = await openAlert({
    locationPermission: 'undetermined',
    locationPromptAnswer: 'hangs',
  });
  await pressControl('Allow location');

  await pressControl('Send alert');

  expect(getMessages()).toEqual([MESSAGE_WITHOUT_LINK]);
});

test('adds the link after the permission is granted in the system settings', async () => {
  const { setDeviceState } = await openAlert({ locationPermission: 'blocked' });

  await setDeviceState({ lifecycleState: 'background' });
  await setDeviceState({ lifecycleState: 'active', locationPermission: 'granted' });

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('keeps the time and the position current while the screen stays open', async () => {
  const { setDeviceState } = await openAlert();

  await setDeviceState({ position: { lat: 4.7, lon: -74.1 } });
  await advanceTime(20 * 60_000);

  expect(screen.getByText(/10:01 a\.m\. I am at \S+4\.70000,-74\.10000$/)).toBeOnTheScreen();
});

test('Send without waiting opens the composer before the fix arrives', async () => {
  const { getMessages } = await sendAlert({ currentFix: 'hangs' });

  await pressControl('Send without waiting');

  expect(getMessages()).toEqual([MESSAGE_WITHOUT_LINK]);
});

test.each(['Go back', 'Exit'])('%s cancels a pending send', async (buttonName) => {
  const { getMessages } = await sendAlert({ currentFix: 'hangs', operatingSystem: 'ios' });

  await pressControl(buttonName);
  await advanceTime(15_000);

  expect(getMessages()).toEqual([]);
});

test('switching to another app cancels a pending send', async () => {
  const { setDeviceState, getMessages } = await sendAlert({ currentFix: 'hangs' });

  await setDeviceState({ lifecycleState: 'background' });
  await advanceTime(15_000);

  expect(getMessages()).toEqual([]);
});

test('tapping Send twice opens one composer', async () => {
  const { getMessages } = await sendAlert({ smsOutcome: 'hangs' });

  await pressControl('Send alert');
  await advanceTime(15_000);

  expect(getMessages()).toHaveLength(1);
});

test('the history has the alert when the process dies in the composer', async () => {
  const { restartApp } = await sendAlert({ smsOutcome: 'hangs' });

  await restartApp();
  await pressControl('Alert My Network');
  await pressControl('Alert history');

  expect(screen.getByText('Message prepared')).toBeOnTheScreen();
});

test.each([
  ['sent', 'Message sent'],
  ['cancelled', 'Sending cancelled'],
  ['unknown', 'Message prepared'],
  ['rejects', 'Sending failed'],
  ['missing', 'Sending failed'],
] as const)('the composer outcome %s reads as "%s"', async (smsOutcome, expectedHeading) => {
  await sendAlert({ smsOutcome });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a failure shows the text and the numbers', async () => {
  await sendAlert({ smsOutcome: 'missing' });

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  expect(screen.getAllByText(/^300 000 000[12]$/)).toHaveLength(2);
});

test('sends to one contact separately', async () => {
  const { device } = await sendAlert();

  await pressControl('Send SMS to Doña Gloria');

  expect(device.getState().composedMessages[1]).toEqual({
    phones: ['+573000000002'],
    message: MESSAGE,
  });
});

test('calls a contact from the outcome', async () => {
  const { device } = await sendAlert();

  await pressControl('Call Mamá');

  expect(device.getState().openedUrls).toEqual(['tel:3000000001']);
});

test('calls the emergency line from the outcome', async () => {
  const { device } = await sendAlert();

  await longPressButton('Emergency Call');

  expect(device.getState().openedUrls).toEqual(['tel:123']);
});

test('sends when the history is unreadable', async () => {
  const { getMessages } = await sendAlert({}, { corruptRecordNames: ['alertEvents'] });

  expect(getMessages()).toEqual([MESSAGE]);
});

test('reports an alert that was not saved to the history', async () => {
  await sendAlert({}, { corruptRecordNames: ['alertEvents'] });

  expect(screen.getByText(/could not be saved to the history/)).toBeOnTheScreen();
});

test('unreadable contacts are not presented as an empty network', async () => {
  await openAlert({}, { corruptRecordNames: ['contacts'] });

  expect(screen.getByText('We could not open this part')).toBeOnTheScreen();
});

test('clears the history after confirmation', async () => {
  await openAlert({}, { alertEvents: SAMPLE_ALERT_EVENTS });
  await pressControl('Alert history');

  await pressControl('Clear history');
  await pressControl('Delete');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});
