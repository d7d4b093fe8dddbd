import { version } from '../../package.json';
import { directorySchema } from '../../src/domain/directory';
import type { Services } from '../../src/platform/services';
import { createFakeContactPickerService } from './fakeContactPickerService';
import type { FakeDevice } from './fakeDevice';
import { createFakeDirectoryService } from './fakeDirectoryService';
import { createFakeGeoService } from './fakeGeoService';
import { createFakeLocationService } from './fakeLocationService';
import { fakeMapViews } from './fakeMapViews';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { createFakeSmsService } from './fakeSmsService';
import { createFakeStorageServices } from './fakeStorageServices';
import {
  createFakeBackButton,
  createFakeSystemServices,
  type FakeBackButton,
} from './fakeSystemServices';

export type FakeServices = Services & { backButton: FakeBackButton };

export function createFakeServices(device: FakeDevice): FakeServices {
  const { operatingSystem, deviceLanguageCode, hasMapsKey, bundledDirectory } = device.getState();
  return {
    ...createFakeStorageServices(device),
    ...createFakeSystemServices(device),
    backButton: createFakeBackButton(),
    contactPicker: createFakeContactPickerService(device),
    directory: createFakeDirectoryService(device),
    geo: createFakeGeoService(device),
    location: createFakeLocationService(device),
    sms: createFakeSmsService(device),
    mapViews: hasMapsKey ? fakeMapViews : null,
    appVersion: version,
    operatingSystem,
    deviceLanguageCode,
    SafeAreaProvider: FakeSafeAreaProvider,
    hideSplashScreen: () => undefined,
    moveScreenReaderFocus: () => undefined,
    readBundledDirectory() {
      device.setState({ bundledDirectoryReadAtMs: performance.now() });
      if (bundledDirectory !== null) return directorySchema.parse(bundledDirectory);
      return require('../../assets/directory.json');
    },
  };
}
