import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/samples/testPins';
import { lightColors } from '../../src/theme';
import { enterPin } from '../support/enterPin';
import { openSettings } from '../support/openSettings';
import { pressControl } from '../support/renderApp';

async function startPinChange() {
  const app = await openSettings({ pin: TEST_PIN });
  await pressControl('Change the PIN');
  await enterPin(TEST_PIN);
  await enterPin(OTHER_TEST_PIN);
  return app;
}

test('a PIN created in Settings locks the next launch', async () => {
  const { restartApp } = await openSettings();

  await pressControl('Create a PIN');
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  await restartApp();

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('Quick Exit is white on the gradient of the PIN setup', async () => {
  await openSettings();

  await pressControl('Create a PIN');

  expect(screen.getByRole('button', { name: 'Exit' })).toHaveStyle({
    backgroundColor: lightColors.onBrand,
  });
});

test('the new PIN unlocks after a change', async () => {
  const { restartApp } = await startPinChange();

  await enterPin(OTHER_TEST_PIN);
  await restartApp();
  await enterPin(OTHER_TEST_PIN);

  expect(screen.getByText('Alert My Network')).toBeOnTheScreen();
});

test('the old PIN unlocks after an abandoned change', async () => {
  const { pressBack, restartApp } = await startPinChange();

  await pressBack();
  await restartApp();
  await enterPin(TEST_PIN);

  expect(screen.getByText('Alert My Network')).toBeOnTheScreen();
});

test('the app opens without a PIN after its removal', async () => {
  const { restartApp } = await openSettings({ pin: TEST_PIN });

  await pressControl('Remove the PIN');
  await enterPin(TEST_PIN);
  await restartApp();

  expect(screen.getByText('Alert My Network')).toBeOnTheScreen();
});

test('reports a removal that could not be saved', async () => {
  await openSettings({ pin: TEST_PIN, device: { storageFault: 'writeFails' } });

  await pressControl('Remove the PIN');
  await enterPin(TEST_PIN);

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test.each(['Change the PIN', 'Remove the PIN'])(
  '"%s" locks out after five wrong PINs',
  async (label) => {
    await openSettings({ pin: OTHER_TEST_PIN });
    await pressControl(label);

    for (let index = 0; index < 5; index++) await enterPin(TEST_PIN);

    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  },
);

describe('"Alert without the PIN"', () => {
  async function pressAlertSwitch() {
    const app = await openSettings({ pin: TEST_PIN, contacts: SAMPLE_CONTACTS });
    await pressControl('Alert without the PIN', 'switch');
    return app;
  }

  test('warns that the SMS app shows the recipients', async () => {
    await pressAlertSwitch();

    expect(screen.getByText(/SMS app will show them the recipients/)).toBeOnTheScreen();
  });

  test('stays off when the warning is cancelled', async () => {
    await pressAlertSwitch();

    await pressControl('Cancel');

    expect(screen.getByRole('switch', { name: 'Alert without the PIN' })).not.toBeChecked();
  });

  test('puts the alert on the lock screen', async () => {
    const { restartApp } = await pressAlertSwitch();

    await pressControl('Turn on');
    await restartApp();

    expect(screen.getByRole('button', { name: 'Alert' })).toBeOnTheScreen();
  });
});
