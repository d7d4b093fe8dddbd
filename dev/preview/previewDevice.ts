import { createFakeDevice, type DeviceState, type FakeDevice } from '../fakes/fakeDevice';

const BROWSER_STORAGE_KEY = 'albor-preview';

export function loadPreviewDevice(): FakeDevice {
  return createFakeDevice(JSON.parse(localStorage.getItem(BROWSER_STORAGE_KEY) ?? '{}'));
}

/** Keeps the fake phone's storage in the browser, so that a reload acts as an app restart. */
export function savePreviewDevice(device: FakeDevice): void {
  const { storedValues, encryptionKey, locationPermission } = device.getState();
  const savedState: Partial<DeviceState> = { storedValues, encryptionKey, locationPermission };
  localStorage.setItem(BROWSER_STORAGE_KEY, JSON.stringify(savedState));
}
