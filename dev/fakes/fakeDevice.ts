import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_CONTACT_PICKER_STATE } from './fakeContactPickerService';
import { INITIAL_DIRECTORY_STATE } from './fakeDirectoryService';
import { INITIAL_GEO_STATE } from './fakeGeoService';
import { INITIAL_LOCATION_STATE } from './fakeLocationService';
import { INITIAL_SMS_STATE } from './fakeSmsService';
import { INITIAL_STORAGE_STATE } from './fakeStorageServices';
import { INITIAL_SYSTEM_STATE } from './fakeSystemServices';

const INITIAL_DEVICE_STATE = {
  ...INITIAL_CONTACT_PICKER_STATE,
  ...INITIAL_DIRECTORY_STATE,
  ...INITIAL_GEO_STATE,
  ...INITIAL_LOCATION_STATE,
  ...INITIAL_SMS_STATE,
  ...INITIAL_STORAGE_STATE,
  ...INITIAL_SYSTEM_STATE,
};

/** How the fake phone behaves and what it has received. Every value is JSON. */
export type DeviceState = typeof INITIAL_DEVICE_STATE;

export type FakeDevice = StoreApi<DeviceState>;

export function createFakeDevice(state: Partial<DeviceState> = {}): FakeDevice {
  return createStore(() => ({ ...INITIAL_DEVICE_STATE, ...state }));
}
