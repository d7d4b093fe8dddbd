import { screen } from '@testing-library/react-native';

import { SAMPLE_ASSESSMENTS } from '../../dev/samples/assessments';
import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { TEST_PIN } from '../../dev/samples/testPins';
import { pressControl, renderApp } from '../support/renderApp';

const FIRST_RUN_HEADING = 'What is yours stays with you';

describe('storage', () => {
  test('a retry loads the records after the key store throws once', async () => {
    const { setDeviceState } = await renderApp({
      contacts: SAMPLE_CONTACTS,
      device: { storageFault: 'keyStoreFails' },
    });
    await setDeviceState({ storageFault: null });

    await pressControl('Try again');

    expect(screen.getByText('3 contacts')).toBeOnTheScreen();
  });

  test('unreadable settings do not bypass the PIN', async () => {
    await renderApp({ pin: TEST_PIN, corruptRecordNames: ['settings'] });

    expect(screen.getByText('We could not open your data')).toBeOnTheScreen();
  });

  test('other records load when one is unreadable', async () => {
    await renderApp({ assessments: SAMPLE_ASSESSMENTS, corruptRecordNames: ['contacts'] });

    await pressControl('Self-check');

    expect(screen.getByText('High risk')).toBeOnTheScreen();
  });

  test('an unreadable record can be erased by itself', async () => {
    await renderApp({ corruptRecordNames: ['contacts'] });
    await pressControl('Support Network');

    await pressControl('Delete this part and start again');
    await pressControl('Delete');

    expect(screen.getByText('Who do you trust?')).toBeOnTheScreen();
  });

  test('data without a key is explained', async () => {
    await renderApp({ device: { encryptionKey: null } });
    expect(screen.getByText('Your data can no longer be opened')).toBeOnTheScreen();
  });

  test('deleting data without a key leads to first run', async () => {
    await renderApp({ device: { encryptionKey: null } });

    await pressControl('Delete all my data');
    await pressControl('Yes, delete everything');

    expect(screen.getByText(FIRST_RUN_HEADING)).toBeOnTheScreen();
  });

  test('a key without data leads to first run', async () => {
    await renderApp({ device: { storedValues: {} } });

    expect(screen.getByText(FIRST_RUN_HEADING)).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('app-switcher protection is on before storage opens', async () => {
    const { device } = await renderApp({ device: { storageFault: 'hangs' } });

    expect(device.getState().isScreenProtected).toBe(true);
  });

  test('Home is not rendered before the settings are known', async () => {
    await renderApp({ pin: TEST_PIN, device: { storageFault: 'hangs' } });

    expect(screen.queryByText('Self-check', { includeHiddenElements: true })).toBeNull();
  });

  test('a screen reader reaches nothing behind the lock', async () => {
    await renderApp({ pin: TEST_PIN });

    expect(screen.queryByText('Self-check')).toBeNull();
  });

  test.each([
    ['Home', 'inactive', {}],
    ['Home', 'background', {}],
    ['first run', 'inactive', { isFreshInstall: true }],
  ] as const)('%s is covered while the app is %s', async (_, lifecycleState, scenario) => {
    const { setDeviceState } = await renderApp(scenario);

    await setDeviceState({ lifecycleState });

    expect(screen.getByTestId('opaque-cover')).toBeOnTheScreen();
    expect(screen.queryAllByText(/./)).toHaveLength(0);
  });

  test('the open screen stays mounted in the background', async () => {
    const { setDeviceState } = await renderApp({ contacts: SAMPLE_CONTACTS });
    await pressControl('Support Network');

    await setDeviceState({ lifecycleState: 'background' });
    await setDeviceState({ lifecycleState: 'active' });

    expect(screen.getByText('Paola')).toBeOnTheScreen();
  });
});

describe('a fresh install, offline, with every permission denied', () => {
  test.each([
    ['the call', ['Emergency Call'], /Police, ambulance/],
    ['the self-check', ['Self-check', 'New check', 'Home or partner', 'Start'], /Question 1 of 15/],
    ['the rights', ['My Rights'], /Protection measures/],
    ['the list', ['Find Help'], /\d+ places/],
  ])('opens %s', async (_, buttonNames, expectedText) => {
    await renderApp({
      isFreshInstall: true,
      device: { isConnected: false, locationPermission: 'blocked' },
    });

    for (const name of ['Skip all', ...buttonNames]) await pressControl(name);

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });
});
