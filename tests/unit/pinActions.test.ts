import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/samples/testPins';
import { createEncryptedStorage } from '../../src/storage/encryptedStorage';
import { createPinActions, type PinActions } from '../../src/store/pinActions';
import { createSettingsStore } from '../../src/store/settingsStore';

const DAY_MS = 86_400_000;

async function startProcess(device: FakeDevice) {
  const services = createFakeStorageServices(device);
  const storage = createEncryptedStorage(services);
  await storage.open();
  const settings = createSettingsStore(storage);
  await settings.load();
  return { device, settings, actions: createPinActions(settings, services.crypto) };
}

async function startWithPin() {
  const context = await startProcess(createFakeDevice());
  await context.actions.savePin(TEST_PIN);
  return context;
}

async function failAttempts(actions: PinActions, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await actions.verifyPin(OTHER_TEST_PIN);
}

beforeEach(() => jest.useFakeTimers());

test('stores a SHA-256 hash instead of the PIN', async () => {
  const { data } = (await startWithPin()).settings.getState();

  expect(data.pinHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(data)).not.toContain(TEST_PIN);
});

test('salts the hash, so equal PINs have different hashes', async () => {
  const first = (await startWithPin()).settings.getState().data;
  const second = (await startWithPin()).settings.getState().data;

  expect(first.pinHash).not.toBe(second.pinHash);
});

test('stores a failed attempt before it reports the result', async () => {
  const { actions, device } = await startWithPin();

  await actions.verifyPin(OTHER_TEST_PIN);
  const { settings } = await startProcess(createFakeDevice(device.getState()));

  expect(settings.getState().data.failedAttempts).toBe(1);
});

test('the correct PIN resets the attempt count', async () => {
  const { actions, settings } = await startWithPin();
  await failAttempts(actions, 4);

  await actions.verifyPin(TEST_PIN);

  expect(settings.getState().data.failedAttempts).toBe(0);
});

test('refuses the correct PIN during a lockout', async () => {
  const { actions } = await startWithPin();
  await failAttempts(actions, 5);

  expect(await actions.verifyPin(TEST_PIN)).toBe(false);
});

test('locks out even when no attempt can be written', async () => {
  const { actions, device } = await startWithPin();
  device.setState({ storageFault: 'writeFails' });

  await failAttempts(actions, 5);

  expect(await actions.verifyPin(TEST_PIN)).toBe(false);
});

test('accepts the correct PIN when writes fail', async () => {
  const { actions, device } = await startWithPin();
  device.setState({ storageFault: 'writeFails' });

  expect(await actions.verifyPin(TEST_PIN)).toBe(true);
});

test('keeps the old PIN when the new one cannot be written', async () => {
  const { actions, device } = await startWithPin();
  device.setState({ storageFault: 'writeFails' });

  expect(await actions.savePin(OTHER_TEST_PIN)).toBe(false);
  expect(await actions.verifyPin(TEST_PIN)).toBe(true);
});

test.each([
  [29_999, false],
  [30_000, true],
])('%i ms after the clock is set back in a lockout, verifyPin is %s', async (waitMs, expected) => {
  const { actions } = await startWithPin();
  await failAttempts(actions, 5);

  jest.setSystemTime(Date.now() - DAY_MS);
  await actions.alignLockoutWithClock();
  jest.advanceTimersByTime(waitMs);

  expect(await actions.verifyPin(TEST_PIN)).toBe(expected);
});

test('removing the PIN turns off the alert on the lock screen', async () => {
  const { actions, settings } = await startWithPin();
  await settings.saveSettings({ alertOnLockScreen: true });

  await actions.removePin();

  expect(settings.getState().data).toMatchObject({ pinHash: null, alertOnLockScreen: false });
});
