import { screen } from '@testing-library/react-native';

import { createCompleteDraft } from '../../dev/samples/assessments';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/samples/testPins';
import type { Scenario } from '../../dev/scenario';
import { enterPin } from '../support/enterPin';
import { longPressButton, pressControl, renderApp } from '../support/renderApp';

const PATHS_TO_STEPS = {
  privacy: [],
  quickExit: ['Continue'],
  pin: ['Continue', 'Continue'],
  pinEntry: ['Continue', 'Continue', 'Create a PIN'],
  appearance: ['Continue', 'Continue', 'Not now'],
};
type StepName = keyof typeof PATHS_TO_STEPS;

async function openStep(stepName: StepName, device: Scenario['device'] = {}) {
  const app = await renderApp({ isFreshInstall: true, device });
  for (const label of PATHS_TO_STEPS[stepName]) await pressControl(label);
  return app;
}

test('acceptance check 1: setup without a PIN leads to Home and an empty Self-check', async () => {
  await openStep('appearance');

  await pressControl('Start');
  expect(screen.getAllByRole('button', { name: 'Emergency Call' })[0]).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alert My Network' })).toBeOnTheScreen();

  await pressControl('Self-check');
  expect(screen.getByText('No checks yet')).toBeOnTheScreen();
});

describe.each(Object.keys(PATHS_TO_STEPS) as StepName[])('the %s step', (stepName) => {
  test('offers the emergency call', async () => {
    const { device } = await openStep(stepName);

    await longPressButton('Emergency Call');

    expect(device.getState().openedUrls).toEqual(['tel:123']);
  });

  test('switches the language', async () => {
    await openStep(stepName);

    await pressControl('Español');

    expect(screen.getByRole('button', { name: 'Llamar al 123' })).toBeOnTheScreen();
  });
});

test('a skipped first run does not return at the next launch', async () => {
  const { restartApp } = await openStep('privacy');

  await pressControl('Skip all');
  await restartApp();

  expect(screen.getByText('Alert My Network')).toBeOnTheScreen();
});

test('reaches Home when writes fail', async () => {
  await openStep('appearance', { storageFault: 'writeFails' });

  await pressControl('Start');

  expect(screen.getByText('Alert My Network')).toBeOnTheScreen();
});

test('reports that the setup was not saved when writes fail', async () => {
  await openStep('appearance', { storageFault: 'writeFails' });

  await pressControl('Start');

  expect(screen.getByText(/this setting was not saved/)).toBeOnTheScreen();
});

test('Android Back returns to the previous step', async () => {
  const { pressBack } = await openStep('quickExit');

  await pressBack();

  expect(screen.getByText('What is yours stays with you')).toBeOnTheScreen();
});

test('explains on iOS that Quick Exit cannot leave the app', async () => {
  await openStep('quickExit', { operatingSystem: 'ios' });

  expect(screen.getByText('On iPhone it stays blank')).toBeOnTheScreen();
});

test('a PIN chosen at first run locks the next launch', async () => {
  const { restartApp } = await openStep('pinEntry');

  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  await pressControl('Skip all');
  await restartApp();

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('a mismatch restarts the choice of PIN', async () => {
  await openStep('pinEntry');

  await enterPin(TEST_PIN);
  await enterPin(OTHER_TEST_PIN);

  expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  expect(screen.getByText(/do not match/)).toBeOnTheScreen();
});

test('a PIN of three digits cannot be confirmed', async () => {
  await openStep('pinEntry');

  await enterPin('258');

  expect(screen.getByLabelText('3 digits entered')).toBeOnTheScreen();
  expect(screen.queryByText('Repeat the PIN')).toBeNull();
});

test('a failed PIN save is shown', async () => {
  await openStep('pinEntry', { storageFault: 'writeFails' });

  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);

  expect(screen.getByText(/The PIN was not saved/)).toBeOnTheScreen();
});

test('the PIN is still offered after a failed save', async () => {
  await openStep('pinEntry', { storageFault: 'writeFails' });
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);

  await pressControl('Go back');

  expect(screen.getByText('Would you like a PIN?')).toBeOnTheScreen();
});

test('discreet mode chosen at first run applies to Home', async () => {
  await openStep('appearance');

  await pressControl('Discreet', 'radio');
  await pressControl('Start');

  expect(screen.getByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
});

describe('the PIN offer after a saved check', () => {
  const OFFER_TITLE = 'Protect it with a PIN?';

  async function saveCheck(scenario: Scenario = {}) {
    await renderApp({ ...scenario, assessmentDraft: createCompleteDraft('private') });
    if (scenario.pin) await enterPin(scenario.pin);
    for (const label of ['Self-check', 'Resume check', 'See result', 'Save']) {
      await pressControl(label);
    }
  }

  test('leads to the choice of a PIN', async () => {
    await saveCheck();

    await pressControl('Create a PIN');

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  });

  test('closes when she declines', async () => {
    await saveCheck();

    await pressControl('Not now');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test.each([
    ['a PIN is set', { pin: TEST_PIN }],
    ['it was answered before', { settings: { pinOfferShown: true } }],
  ])('does not show when %s', async (_, scenario) => {
    await saveCheck(scenario);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
