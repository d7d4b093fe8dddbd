import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { EncryptedStorage, RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';

export const settingsRecord: RecordDefinition<Settings> = {
  name: 'settings',
  formatVersion: 1,
  schema: settingsSchema,
  initialData: DEFAULT_SETTINGS,
};

export type SettingsStore = RecordStore<Settings> & {
  saveSettings(changes: Partial<Settings>): Promise<boolean>;
};

export function createSettingsStore(storage: EncryptedStorage): SettingsStore {
  const store = createRecordStore(storage, settingsRecord);
  return {
    ...store,
    saveSettings: (changes) => store.update((settings) => ({ ...settings, ...changes })),
  };
}
