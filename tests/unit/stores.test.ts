import { createFakeDirectoryService } from '../../dev/fakes/fakeDirectoryService';
import { createFakeGeoService } from '../../dev/fakes/fakeGeoService';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import { createFakeSystemServices } from '../../dev/fakes/fakeSystemServices';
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
