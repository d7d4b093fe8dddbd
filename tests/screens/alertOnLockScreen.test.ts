import { screen } from '@testing-library/react-native';

import type { DeviceState } from '../../dev/fakes/fakeDevice';
import { SAMPLE_ALERT_EVENTS, SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { TEST_PIN } from '../../dev/samples/testPins';
import type { Settings } from '../../src/domain/settings';
import { pressControl, renderApp } from '../support/renderApp';

const PRIVATE_TEXT = /Mamá|Gloria|Paola|300 ?000|history/i;
const NON_NEUTRAL_TEXT = /alert|help|emergency|network|123/i;

async function openLockScreenAlert(
  settings: Partial<Settings> = {},
  device: Partial<DeviceState> = {},
) {
  const app = await renderApp({
    pin: TEST_PIN,
    contacts: SAMPLE_CONTACTS,
    alertEvents: SAMPLE_ALERT_EVENTS,
    settings: { alertOnLockScreen: true, ...settings },
    device,
  });
  await pressControl(settings.discreetMode ? 'Send' : 'Alert');
  return app;
}

function countMatches(pattern: RegExp) {
  return screen.queryAllByText(pattern).length + screen.queryAllByLabelText(pattern).length;
}

test('sends to every contact without the PIN', async () => {
  const { device } = await openLockScreenAlert();

  await pressControl('Send alert');

  expect(device.getState().composedMessages[0]?.phones).toEqual(
    SAMPLE_CONTACTS.map(({ phone }) => phone),
  );
});

test('the confirm step shows a count and no private text', async () => {
  await openLockScreenAlert({ alertTemplate: 'Paola, come now' });

  expect(screen.getByText('3 contacts')).toBeOnTheScreen();
  expect(countMatches(PRIVATE_TEXT)).toBe(0);
});

test.each(['unknown', 'missing'] as const)(
  'the outcome %s shows no private text',
  async (smsOutcome) => {
    await openLockScreenAlert({ alertTemplate: 'Paola, come now' }, { smsOutcome });

    await pressControl('Send alert');

    expect(screen.getByText('Contact 1')).toBeOnTheScreen();
    expect(countMatches(PRIVATE_TEXT)).toBe(0);
  },
);

test('sends separately to a contact identified by position', async () => {
  const { device } = await openLockScreenAlert();
  await pressControl('Send alert');

  await pressControl('Send SMS to Contact 2');

  expect(device.getState().composedMessages[1]?.phones).toEqual(['+573000000002']);
});

test('the confirm step uses neutral words in discreet mode', async () => {
  await openLockScreenAlert({ discreetMode: true });

  expect(countMatches(NON_NEUTRAL_TEXT)).toBe(0);
});

test('the outcome uses neutral words in discreet mode', async () => {
  await openLockScreenAlert({ discreetMode: true });

  await pressControl('Send');

  expect(countMatches(NON_NEUTRAL_TEXT)).toBe(0);
});

test('Android Back returns to the lock', async () => {
  const { pressBack } = await openLockScreenAlert();

  await pressBack();

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});
