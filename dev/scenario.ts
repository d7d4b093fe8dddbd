import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings';
import { createEncryptedStorage, type RecordDefinition } from '../src/storage/encryptedStorage';
import { alertEventsRecord } from '../src/store/alertEventsStore';
import { assessmentDraftRecord } from '../src/store/assessmentDraftStore';
import { assessmentsRecord } from '../src/store/assessmentsStore';
import { contactsRecord } from '../src/store/contactsStore';
import { hashPin } from '../src/store/pinHash';
import { safetyPlanRecord } from '../src/store/safetyPlanStore';
import { settingsRecord } from '../src/store/settingsStore';
import { createFakeDevice, type DeviceState, type FakeDevice } from './fakes/fakeDevice';
import { createFakeStorageServices } from './fakes/fakeStorageServices';

/** A phone's contents and behaviour at launch. By default, first run is already complete. */
export type Scenario = {
  isFreshInstall?: boolean;
  pin?: string;
  settings?: Partial<Settings>;
  contacts?: typeof contactsRecord.initialData;
  alertEvents?: typeof alertEventsRecord.initialData;
  assessments?: typeof assessmentsRecord.initialData;
  assessmentDraft?: typeof assessmentDraftRecord.initialData;
  safetyPlan?: typeof safetyPlanRecord.initialData;
  /** Names of records that no longer decrypt. */
  corruptRecordNames?: string[];
  /** Applied after the records are stored. */
  device?: Partial<DeviceState>;
};

async function storeRecords(device: FakeDevice, scenario: Scenario): Promise<void> {
  const services = createFakeStorageServices(device);
  const storage = createEncryptedStorage(services);
  await storage.open();

  const pinSalt = scenario.pin ? services.crypto.generateSalt() : null;
  const pinHash =
    scenario.pin && pinSalt ? await hashPin(services.crypto, scenario.pin, pinSalt) : null;
  const settings = { ...DEFAULT_SETTINGS, onboardingDone: true, pinHash, pinSalt };
  const records: [RecordDefinition<unknown>, unknown][] = [
    [settingsRecord, { ...settings, ...scenario.settings }],
    [contactsRecord, scenario.contacts],
    [alertEventsRecord, scenario.alertEvents],
    [assessmentsRecord, scenario.assessments],
    [assessmentDraftRecord, scenario.assessmentDraft],
    [safetyPlanRecord, scenario.safetyPlan],
  ];
  for (const [definition, data] of records) {
    if (data !== undefined) await storage.writeRecord(definition, data);
  }
  for (const name of scenario.corruptRecordNames ?? []) {
    await services.keyValueStorage.setItem(`record.${name}`, 'Y29ycnVwdA==');
  }
}

export async function createScenarioDevice(scenario: Scenario): Promise<FakeDevice> {
  const device = createFakeDevice();
  if (!scenario.isFreshInstall) await storeRecords(device, scenario);
  device.setState(scenario.device ?? {});
  return device;
}
