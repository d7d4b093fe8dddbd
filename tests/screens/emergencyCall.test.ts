import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/samples/testPins';
import { enterPin } from '../support/enterPin';
import { advanceTime, longPressButton, pressControl, renderApp } from '../support/renderApp';

test('acceptance check 2: Emergency Call, then Call, dials the configured number', async () => {
  const { device } = await renderApp({ settings: { emergencyNumber: '155' } });

  await pressControl('Emergency Call');
  await pressControl('Call');

  expect(device.getState().openedUrls).toEqual(['tel:155']);
});

test('offers 123 as well when another number is configured', async () => {
  const { device } = await renderApp({ settings: { emergencyNumber: '155' } });

  await pressControl('Emergency Call');
  await pressControl('Call 123');

  expect(device.getState().openedUrls).toEqual(['tel:123']);
});

test('Cancel dials nothing', async () => {
  const { device } = await renderApp();

  await pressControl('Emergency Call');
  await pressControl('Cancel');

  expect(device.getState().openedUrls).toEqual([]);
});

test('a long press dials without confirmation', async () => {
  const { device } = await renderApp();

  await longPressButton('Emergency Call');

  expect(device.getState().openedUrls).toEqual(['tel:123']);
});

test('a long press gives haptic feedback', async () => {
  const { device } = await renderApp();

  await longPressButton('Emergency Call');

  expect(device.getState().hapticImpactCount).toBe(1);
});

test('groups the digits of a custom number', async () => {
  await renderApp({ settings: { emergencyNumber: '3000000001' } });

  await pressControl('Emergency Call');

  expect(screen.getByText('300 000 0001')).toBeOnTheScreen();
});

test('shows the number when the phone cannot call', async () => {
  await renderApp({ device: { canOpenUrls: false } });

  await longPressButton('Emergency Call');

  expect(screen.getByText('Dial this number')).toBeOnTheScreen();
  expect(screen.getByText('123')).toHaveStyle({ fontSize: 56 });
});

test('Android Back closes the call sheet', async () => {
  const { pressBack } = await renderApp();
  await pressControl('Emergency Call');

  await pressBack();

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('calls while storage is still loading', async () => {
  const { device } = await renderApp({ device: { storageFault: 'hangs' } });

  await longPressButton('Call');

  expect(device.getState().openedUrls).toEqual(['tel:123']);
});

test.each([
  ['the key store fails', { storageFault: 'keyStoreFails' }],
  ['the key is lost', { encryptionKey: null }],
] as const)('calls when %s', async (_, deviceState) => {
  const { device } = await renderApp({ device: deviceState });

  await longPressButton('Emergency Call');

  expect(device.getState().openedUrls).toEqual(['tel:123']);
});

test('Android Back closes a call sheet that was open when the app locked', async () => {
  const { device, setDeviceState, pressBack } = await renderApp({ pin: TEST_PIN });
  await enterPin(TEST_PIN);
  await pressControl('Emergency Call');
  await setDeviceState({ lifecycleState: 'background' });
  await advanceTime(60_000);
  await setDeviceState({ lifecycleState: 'active' });

  await pressBack();

  expect(device.getState().lifecycleState).toBe('active');
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});
