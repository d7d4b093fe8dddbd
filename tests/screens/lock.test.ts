import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/samples/testPins';
import { createLockout } from '../../src/domain/lockout';
import { lightColors } from '../../src/theme';
import { enterPin } from '../support/enterPin';
import {
  advanceTime,
  longPressButton,
  pressControl,
  renderApp,
  TEST_TIME,
} from '../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const DAY_MS = 86_400_000;

function renderLockout(failedAttempts = 5) {
  return renderApp({
    pin: TEST_PIN,
    settings: createLockout(failedAttempts, Date.parse(TEST_TIME)),
  });
}

/** Moves the clock without running timers, which stop in the background. */
async function resumeAfter(app: App, clockChangeMs: number) {
  await app.setDeviceState({ lifecycleState: 'background' });
  jest.setSystemTime(Date.now() + clockChangeMs);
  await app.setDeviceState({ lifecycleState: 'active' });
}

function expectLocked() {
  expect(screen.getByText('I forgot my PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Alert My Network')).toBeNull();
}

function expectUnlocked() {
  expect(screen.getByText('Alert My Network')).toBeOnTheScreen();
}

function expectCountdown(expected: string) {
  expectLocked();
  expect(screen.getByRole('timer')).toHaveTextContent(expected);
}

test('acceptance check 3: the lock screen dials without the PIN', async () => {
  const { device } = await renderApp({ pin: TEST_PIN });

  await pressControl('Emergency Call');
  await pressControl('Call');

  expect(device.getState().openedUrls).toEqual(['tel:123']);
  expectLocked();
});

test.each([TEST_PIN, OTHER_TEST_PIN])('the correct PIN %s unlocks', async (pin) => {
  await renderApp({ pin });

  await enterPin(pin);

  expectUnlocked();
});

test('the delete key removes the last digit', async () => {
  await renderApp({ pin: TEST_PIN });

  for (const label of ['1', '2', 'Delete the last digit']) await pressControl(label);

  expect(screen.getByLabelText('1 digit entered')).toBeOnTheScreen();
});

test('unconfirmed digits are cleared in the background', async () => {
  const app = await renderApp({ pin: TEST_PIN });
  for (const digit of TEST_PIN) await pressControl(digit);

  await resumeAfter(app, 1000);

  expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
});

test('a wrong PIN shows the attempts that remain', async () => {
  await renderApp({ pin: TEST_PIN });

  await enterPin(OTHER_TEST_PIN);

  expect(screen.getByText(/4 tries left/)).toBeOnTheScreen();
  expectLocked();
});

test('a wrong PIN counts when the app is killed right after it', async () => {
  const { restartApp } = await renderApp({ pin: TEST_PIN, settings: { failedAttempts: 4 } });

  await enterPin(OTHER_TEST_PIN);
  await restartApp();

  expectCountdown('0:30');
});

test('a Quick Exit during the verification keeps the app locked', async () => {
  await renderApp({ pin: TEST_PIN, device: { operatingSystem: 'ios' } });
  for (const digit of TEST_PIN) await pressControl(digit);

  fireEvent.press(screen.getByRole('button', { name: 'Confirm PIN' }));
  await pressControl('Exit');
  await longPressButton('Blank screen');

  expectLocked();
});

test.each([
  ['stays unlocked after 59 s in the background', 59_000, expectUnlocked],
  ['locks after 60 s in the background', 60_000, expectLocked],
  ['locks when the clock is set back in the background', -1000, expectLocked],
])('%s', async (_, clockChangeMs, expectState) => {
  const app = await renderApp({ pin: TEST_PIN });
  await enterPin(TEST_PIN);

  await resumeAfter(app, clockChangeMs);

  expectState();
});

describe('a lockout', () => {
  test('counts down', async () => {
    await renderLockout();

    await advanceTime(10_000);

    expectCountdown('0:20');
  });

  test('allows the emergency call', async () => {
    const { device } = await renderLockout();

    await longPressButton('Emergency Call');

    expect(device.getState().openedUrls).toEqual(['tel:123']);
  });

  test('remains after Android Back', async () => {
    const { pressBack, setDeviceState } = await renderLockout();

    await pressBack();
    await setDeviceState({ lifecycleState: 'active' });

    expectCountdown('0:30');
  });

  test('remains after a resume', async () => {
    await resumeAfter(await renderLockout(), 5000);

    expectCountdown('0:25');
  });

  test.each(['Emergency Call', 'I forgot my PIN'])(
    'remains after a cancelled "%s"',
    async (label) => {
      await renderLockout();

      await pressControl(label);
      await pressControl('Cancel');

      expectCountdown('0:30');
    },
  );

  test('ends within 15 min of the clock being set back', async () => {
    const app = await renderLockout(30);

    await resumeAfter(app, -DAY_MS);
    expectCountdown('15:00');

    await resumeAfter(app, 15 * 60_000);
    await enterPin(TEST_PIN);
    expectUnlocked();
  });
});

test('a forgotten PIN leads to first run through Delete all my data', async () => {
  const { device } = await renderApp({ pin: TEST_PIN, contacts: SAMPLE_CONTACTS });

  await pressControl('I forgot my PIN');
  await pressControl('Delete all my data');
  await pressControl('Yes, delete everything');

  expect(screen.getByText('What is yours stays with you')).toBeOnTheScreen();
  expect(device.getState().storedValues).toEqual({});
});

describe('the alert button', () => {
  const scenario = {
    pin: TEST_PIN,
    contacts: SAMPLE_CONTACTS,
    settings: { alertOnLockScreen: true },
  };

  test.each([
    ['by default', { settings: {} }],
    ['without contacts', { contacts: [] }],
  ])('is absent %s', async (_, overrides) => {
    await renderApp({ ...scenario, ...overrides });

    expect(screen.queryByRole('button', { name: 'Alert' })).toBeNull();
  });

  test('opens the alert without the PIN', async () => {
    await renderApp(scenario);

    await pressControl('Alert');

    expect(screen.getByRole('button', { name: 'Send alert' })).toBeOnTheScreen();
  });

  test('gives Quick Exit its dark fill on the pale alert screen', async () => {
    await renderApp(scenario);

    await pressControl('Alert');

    expect(screen.getByRole('button', { name: 'Exit' })).toHaveStyle({
      backgroundColor: lightColors.text,
    });
  });

  test('returns to the lock on Android Back', async () => {
    const { pressBack } = await renderApp(scenario);
    await pressControl('Alert');

    await pressBack();

    expectLocked();
  });
});
