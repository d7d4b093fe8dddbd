import { createFakeDirectoryService } from '../../dev/fakes/fakeDirectoryService';
import { createFakeGeoService } from '../../dev/fakes/fakeGeoService';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import { createFakeSystemServices } from '../../dev/fakes/fakeSystemServices';
import { SAMPLE_ASSESSMENTS, SAMPLE_DRAFT } from '../../dev/samples/assessments';
import {
  SAMPLE_ALERT_EVENTS,
  SAMPLE_CONTACTS,
  SAMPLE_FULL_CONTACT_LIST,
} from '../../dev/samples/contacts';
import { MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import { TEST_PIN } from '../../dev/samples/testPins';
import { createScenarioDevice, type Scenario } from '../../dev/scenario';
import type { Services } from '../../src/platform/services';
import { createStores } from '../../src/store/createStores';

async function createUnlockedStores(scenario: Scenario = {}) {
  const device = await createScenarioDevice(scenario);
  const stores = createStores({
    ...createFakeStorageServices(device),
    ...createFakeSystemServices(device),
    directory: createFakeDirectoryService(device),
    geo: createFakeGeoService(device),
    readBundledDirectory: () => MINIMAL_DIRECTORY,
  } as Services);
  await stores.loadRecords();
  await stores.loadDeferredData();
  stores.session.unlock();
  return stores;
}

beforeEach(() => jest.useFakeTimers());

describe('locking after the dialler did not open', () => {
  async function getSheetAfterLock(phone: string) {
    const { call, session } = await createUnlockedStores({
      pin: TEST_PIN,
      device: { canOpenUrls: false },
    });
    call.dialPhone(phone);
    session.setLifecycleState('background');
    await jest.advanceTimersByTimeAsync(60_000);
    session.setLifecycleState('active');
    return call.getState().sheet;
  }

  test("hides a contact's number", async () => {
    expect(await getSheetAfterLock('300 000 0001')).toBeNull();
  });

  test('keeps showing 123', async () => {
    expect(await getSheetAfterLock('123')).toEqual({ kind: 'manual', phone: '123' });
  });
});

describe('deleteAllData', () => {
  test.each([
    'settings',
    'contacts',
    'alertEvents',
    'assessments',
    'assessmentDraft',
    'safetyPlan',
  ] as const)('resets %s in memory', async (name) => {
    const stores = await createUnlockedStores({
      pin: TEST_PIN,
      contacts: SAMPLE_CONTACTS,
      alertEvents: SAMPLE_ALERT_EVENTS,
      assessments: SAMPLE_ASSESSMENTS,
      assessmentDraft: SAMPLE_DRAFT,
      safetyPlan: ['attack_exit'],
    });

    await stores.deleteAllData();

    expect(stores[name].getState().data).toEqual(stores[name].getInitialState().data);
  });

  test('resolves to false when a value cannot be removed', async () => {
    const stores = await createUnlockedStores({ device: { storageFault: 'removeFails' } });

    expect(await stores.deleteAllData()).toBe(false);
  });
});

test.each(['deleteAllData', 'clearTransientState'] as const)(
  '%s discards a typed address',
  async (action) => {
    const stores = await createUnlockedStores();
    await stores.geo.searchAddress('kennedy');

    await stores[action]();

    expect(stores.geo.getState().origin).toBeNull();
  },
);

test('addContact refuses an eleventh contact', async () => {
  const { contacts } = await createUnlockedStores({ contacts: SAMPLE_FULL_CONTACT_LIST });
  const details = { name: 'Rosa', phone: '+573000000020', relationship: null };

  expect(await contacts.addContact(details)).toBe(false);
});

test('locks when the clock is set back to the start of the time in the background', async () => {
  const { session } = await createUnlockedStores({ pin: TEST_PIN });
  const backgroundedAtMs = Date.now();
  session.setLifecycleState('background');
  jest.advanceTimersByTime(60_000);

  jest.setSystemTime(backgroundedAtMs);
  session.setLifecycleState('active');

  expect(session.getState().isLocked).toBe(true);
});
