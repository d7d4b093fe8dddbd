import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import { TEST_PIN } from '../../dev/samples/testPins';
import { readDirectoryCopy } from '../../src/storage/directoryStorage';
import { createEncryptedStorage } from '../../src/storage/encryptedStorage';
import { alertEventsRecord } from '../../src/store/alertEventsStore';
import { assessmentDraftRecord } from '../../src/store/assessmentDraftStore';
import { assessmentsRecord } from '../../src/store/assessmentsStore';
import { contactsRecord } from '../../src/store/contactsStore';
import { hashPin } from '../../src/store/pinHash';
import { safetyPlanRecord } from '../../src/store/safetyPlanStore';
import { settingsRecord } from '../../src/store/settingsStore';
// Never regenerate a fixture: it stands for the data that is already on users' phones.
import formatVersion1 from '../fixtures/storageFormatVersion1.json';

const { deviceState, expectedData } = formatVersion1;
const services = createFakeStorageServices(createFakeDevice(deviceState));

test.each([
  settingsRecord,
  contactsRecord,
  alertEventsRecord,
  assessmentsRecord,
  assessmentDraftRecord,
  safetyPlanRecord,
])('format version 1 of $name loads unchanged', async (definition) => {
  const storage = createEncryptedStorage(services);
  await storage.open();

  expect(await storage.readRecord(definition)).toEqual(expectedData[definition.name]);
});

test('a PIN stored in format version 1 still matches', async () => {
  const { pinHash, pinSalt } = expectedData.settings;

  expect(await hashPin(services.crypto, TEST_PIN, pinSalt)).toBe(pinHash);
});

test('format version 1 of the directory loads unchanged', async () => {
  expect(await readDirectoryCopy(services.keyValueStorage)).toEqual(expectedData.directory);
});
