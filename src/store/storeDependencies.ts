import type { Services } from '../platform/services';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import type { SettingsStore } from './settingsStore';

/** What each feature's store is created from. */
export type StoreDependencies = {
  services: Services;
  storage: EncryptedStorage;
  settings: SettingsStore;
};
