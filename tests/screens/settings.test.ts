import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

import { SAMPLE_ASSESSMENTS } from '../../dev/samples/assessments';
import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { TEST_PIN } from '../../dev/samples/testPins';
import { gradients, lightColors } from '../../src/theme';
import { openSettings } from '../support/openSettings';
import { longPressButton, pressControl, renderApp, typeText } from '../support/renderApp';

test('acceptance check 12: Delete all my data returns to first run with nothing stored', async () => {
  const { restartApp } = await openSettings({
    pin: TEST_PIN,
    contacts: SAMPLE_CONTACTS,
    assessments: SAMPLE_ASSESSMENTS,
  });

  await pressControl('Delete all my data');
  await pressControl('Yes, delete everything');
  expect(screen.getByText('What is yours stays with you')).toBeOnTheScreen();

  await pressControl('Skip all');
  expect(screen.getByText('First choose who to tell')).toBeOnTheScreen();

  await restartApp();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
  await pressControl('Self-check');
  expect(screen.getByText('No checks yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the data', async () => {
  const { device } = await openSettings({ contacts: SAMPLE_CONTACTS });
  const { storedValues } = device.getState();

  await pressControl('Delete all my data');
  await pressControl('Cancel');

  expect(device.getState().storedValues).toEqual(storedValues);
});

test('Android Back closes the confirmation and keeps Settings open', async () => {
  const { pressBack } = await openSettings();
  await pressControl('Delete all my data');

  await pressBack();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the chosen language applies at once', async () => {
  await openSettings();
  await pressControl('Language');

  await pressControl('Español', 'radio');

  expect(screen.getByRole('heading', { name: 'Idioma' })).toBeOnTheScreen();
});

test('the chosen language overrides the language of the device after a restart', async () => {
  const { restartApp } = await openSettings();
  await pressControl('Language');
  await pressControl('Español', 'radio');

  await restartApp();

  expect(screen.getByText('Alertar a mi red')).toBeOnTheScreen();
});

test.each([
  ['Privacy', 'What the PIN does not stop'],
  ['About the app', '© OpenStreetMap contributors'],
])('"%s" shows "%s"', async (label, expected) => {
  await openSettings();

  await pressControl(label);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('discreet mode', () => {
  const REVEALING_TEXT = /albor|violen|rights|emergenc|alert|help|risk|support|123/i;
  const RED_COLORS = [lightColors.emergency, lightColors.danger, ...gradients.emergency].map(
    processColor,
  );

  function countRedElements() {
    return screen.root.findAll((element) => {
      if (typeof element.type !== 'string' || isHiddenFromAccessibility(element)) return false;
      const { color, backgroundColor } = StyleSheet.flatten(element.props.style) ?? {};
      const gradientColors = element.props.colors ?? [];
      const colors = [processColor(color), processColor(backgroundColor), ...gradientColors];
      return colors.some((value) => RED_COLORS.includes(value));
    }).length;
  }

  describe.each([
    ['Home and the tab bar', undefined],
    ['the lock screen', TEST_PIN],
  ])('on %s', (_, pin) => {
    function renderScreen(discreetMode: boolean) {
      return renderApp({
        pin,
        contacts: SAMPLE_CONTACTS,
        settings: { discreetMode, alertOnLockScreen: true },
      });
    }

    test('leaves no revealing word', async () => {
      await renderScreen(true);

      expect(screen.queryAllByText(REVEALING_TEXT)).toHaveLength(0);
      expect(screen.queryAllByLabelText(REVEALING_TEXT)).toHaveLength(0);
    });

    test.each([true, false])('shows red only when off (discreetMode=%s)', async (discreetMode) => {
      await renderScreen(discreetMode);

      expect(countRedElements() === 0).toBe(discreetMode);
    });
  });

  test('turns on from Settings', async () => {
    await openSettings();

    await pressControl('Discreet mode', 'switch');
    await pressControl('Go back');

    expect(screen.getByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
  });

  test('stays off and says so when the write fails', async () => {
    await openSettings({ device: { storageFault: 'writeFails' } });

    await pressControl('Discreet mode', 'switch');

    expect(screen.getByRole('switch', { name: 'Discreet mode' })).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('the emergency number', () => {
  async function typeNumber(text: string) {
    const app = await openSettings();
    await pressControl('Emergency number');
    await typeText('Number', text);
    return app;
  }

  test('is dialled without the separators that she typed', async () => {
    const { device } = await typeNumber('300 000-0001');

    await pressControl('Save');
    await pressControl('Go back');
    await longPressButton('Emergency Call');

    expect(device.getState().openedUrls).toEqual(['tel:3000000001']);
  });

  test.each([
    ['12', 'The number must have 3 to 15 digits.'],
    ['123 ext 4', 'It can only have digits, with no letters or extension.'],
  ])('rejects %j with its reason', async (text, expected) => {
    await typeNumber(text);

    await pressControl('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('resets to 123', async () => {
    await openSettings({ settings: { emergencyNumber: '155' } });

    await pressControl('Emergency number');
    await pressControl('Reset to 123');

    expect(screen.getByText('123 · Bogotá’s line')).toBeOnTheScreen();
  });

  test('keeps the typed text when the write fails', async () => {
    const { setDeviceState } = await typeNumber('155');
    await setDeviceState({ storageFault: 'writeFails' });

    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('155')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    const { pressBack } = await typeNumber('155');

    await pressBack();

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});
