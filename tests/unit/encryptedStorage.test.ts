import * as z from 'zod/mini';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import { createEncryptedStorage } from '../../src/storage/encryptedStorage';
import { createRecordStore } from '../../src/store/recordStore';

const notesRecord = {
  name: 'notes',
  formatVersion: 1,
  schema: z.array(z.string()),
  initialData: [] as string[],
};

/** Returns a device that holds one note, and a function that starts a new process on it. */
async function createDeviceWithNote() {
  const device = createFakeDevice();
  const services = createFakeStorageServices(device);
  async function launchProcess() {
    const storage = createEncryptedStorage(services);
    const status = await storage.open();
    const notes = createRecordStore(storage, notesRecord);
    await notes.load();
    return { storage, status, notes };
  }
  const { storage, notes } = await launchProcess();
  await notes.update(() => ['Begoña 🌄']);
  return { device, services, storage, notes, launchProcess };
}

test('a record survives a restart', async () => {
  const { launchProcess } = await createDeviceWithNote();

  const { notes } = await launchProcess();

  expect(notes.getState()).toEqual({ status: 'ready', data: ['Begoña 🌄'] });
});

test('concurrent updates are all kept, in call order', async () => {
  const { notes, launchProcess } = await createDeviceWithNote();

  await Promise.all(['a', 'b', 'c'].map((note) => notes.update((data) => [...data, note])));

  expect((await launchProcess()).notes.getState().data).toEqual(['Begoña 🌄', 'a', 'b', 'c']);
});

test('a failed write reports false and keeps the previous data', async () => {
  const { device, notes } = await createDeviceWithNote();
  device.setState({ storageFault: 'writeFails' });

  expect(await notes.update(() => [])).toBe(false);
  expect(notes.getState().data).toEqual(['Begoña 🌄']);
});

test('updateBestEffort keeps the change in memory after a failed write', async () => {
  const { device, notes } = await createDeviceWithNote();
  device.setState({ storageFault: 'writeFails' });

  await notes.updateBestEffort(() => ['unsaved']);

  expect(notes.getState().data).toEqual(['unsaved']);
});

test('data that fails its schema is not written', async () => {
  const { notes } = await createDeviceWithNote();

  expect(await notes.update(() => [7] as never)).toBe(false);
});

test('a record that fails to decrypt is never overwritten', async () => {
  const { device, launchProcess } = await createDeviceWithNote();
  const storedValues = { 'record.notes': 'Y29ycnVwdA==' };
  device.setState({ storedValues });
  const { notes } = await launchProcess();

  await notes.updateBestEffort(() => ['new']);

  expect(notes.getState().status).toBe('unreadable');
  expect(device.getState().storedValues).toEqual(storedValues);
});

test.each([
  ['fails its schema', { schema: z.any() }, [7]],
  ['has a later formatVersion', { formatVersion: 2 }, ['later']],
])('a record that %s is unreadable', async (_, definitionChanges, data) => {
  const { storage, launchProcess } = await createDeviceWithNote();
  await storage.writeRecord({ ...notesRecord, ...definitionChanges }, data);

  expect((await launchProcess()).notes.getState().status).toBe('unreadable');
});

test('a key store that throws once loses nothing', async () => {
  const { device, launchProcess } = await createDeviceWithNote();
  device.setState({ storageFault: 'keyStoreFails' });
  expect((await launchProcess()).status).toBe('unreadable');

  device.setState({ storageFault: null });

  expect((await launchProcess()).notes.getState().data).toEqual(['Begoña 🌄']);
});

test('data without a key is reported, and no key is generated', async () => {
  const { device, launchProcess } = await createDeviceWithNote();
  device.setState({ encryptionKey: null });

  expect((await launchProcess()).status).toBe('keyLost');
  expect(device.getState().encryptionKey).toBeNull();
});

test('a key without data is replaced', async () => {
  const { device, launchProcess } = await createDeviceWithNote();
  const previousKey = device.getState().encryptionKey;
  device.setState({ storedValues: {} });

  expect((await launchProcess()).status).toBe('ready');
  expect(device.getState().encryptionKey).not.toBe(previousKey);
});

test('deleteAll leaves neither a key nor a value', async () => {
  const { device, storage } = await createDeviceWithNote();

  await storage.deleteAll();

  expect([device.getState().encryptionKey, device.getState().storedValues]).toEqual([null, {}]);
});

test('deleteAll works on a full disk', async () => {
  const { device, storage } = await createDeviceWithNote();
  device.setState({ storageFault: 'writeFails' });

  await storage.deleteAll();

  expect(device.getState().storedValues).toEqual({});
});

test('deleteAll removes the records when the key store throws', async () => {
  const { device, storage } = await createDeviceWithNote();
  device.setState({ storageFault: 'keyStoreFails' });

  await expect(storage.deleteAll()).rejects.toThrow();

  expect(device.getState().storedValues['record.notes']).toBeUndefined();
});

test('deleteAll overwrites a key that the key store silently kept', async () => {
  const { device, services, storage } = await createDeviceWithNote();
  const previousKey = device.getState().encryptionKey;
  services.keyStore.deleteKey = async () => undefined;

  await storage.deleteAll();

  expect(device.getState().encryptionKey).not.toBe(previousKey);
});

test('a write queued during deleteAll stores nothing', async () => {
  const { device, storage, notes } = await createDeviceWithNote();

  await Promise.all([storage.deleteAll(), notes.update((data) => [...data, 'late'])]);

  expect(device.getState().storedValues).toEqual({});
});

test.each(['keyStoreFails', 'removeFails'] as const)(
  'the next start finishes a deletion that stopped at %s',
  async (storageFault) => {
    const { device, storage, launchProcess } = await createDeviceWithNote();
    device.setState({ storageFault });
    await expect(storage.deleteAll()).rejects.toThrow();
    device.setState({ storageFault: null });

    expect((await launchProcess()).status).toBe('ready');
    expect(device.getState().storedValues).toEqual({});
  },
);
