import type { IncomingHttpHeaders, RequestListener } from 'node:http';

import bundledDirectory from '../../assets/directory.json';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import { buildDirectoryWithTopicBody, MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import { createScenarioDevice } from '../../dev/scenario';
import { createDirectoryService } from '../../src/api/directoryService';
import { createHttpClient, MAX_RESPONSE_BYTES } from '../../src/api/httpClient';
import { directorySchema } from '../../src/domain/directory';
import { createEncryptedStorage } from '../../src/storage/encryptedStorage';
import { createDirectoryStore } from '../../src/store/directoryStore';
import { createSettingsStore } from '../../src/store/settingsStore';
import type { StoreDependencies } from '../../src/store/storeDependencies';
import { runWithLocalServer } from '../support/localServer';

const DAY_MS = 24 * 3_600_000;

type LaunchOptions = { device?: FakeDevice; bundled?: unknown; timeoutMs?: number };

function createHandler(status: number, body = '', headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

function createJsonHandler(directory: unknown) {
  return createHandler(200, JSON.stringify(directory), { ETag: '"static-host-etag"' });
}

function createRecordingHandler() {
  const requests: IncomingHttpHeaders[] = [];
  const handler: RequestListener = (request, response) => {
    requests.push(request.headers);
    response.writeHead(304).end();
  };
  return { handler, requests };
}

async function createTestStores(baseUrl: string, options: LaunchOptions = {}) {
  const { device = createFakeDevice(), bundled = bundledDirectory, timeoutMs } = options;
  const services = {
    ...createFakeStorageServices(device),
    directory: createDirectoryService(createHttpClient({ baseUrl, timeoutMs })),
    readBundledDirectory: () => bundled,
  };
  const storage = createEncryptedStorage(services);
  const settings = createSettingsStore(storage);
  await storage.open();
  await settings.load();
  return { settings, store: createDirectoryStore({ services, settings } as StoreDependencies) };
}

/** Resolves to the directory state and the settings after one launch against `handler`. */
function launchStore(handler: RequestListener, options?: LaunchOptions) {
  return runWithLocalServer(handler, async (baseUrl) => {
    const { store, settings } = await createTestStores(baseUrl, options);
    await store.loadDirectory();
    return { ...store.getState(), settings: settings.getState().data };
  });
}

function createDeviceWithDirectoryAge(ageMs: number) {
  const directoryFetchedAt = new Date(Date.now() - ageMs).toISOString();
  return createScenarioDevice({ settings: { directoryFetchedAt } });
}

async function createDeviceWithDownload() {
  const device = createFakeDevice();
  await launchStore(createJsonHandler(MINIMAL_DIRECTORY), { device });
  return device;
}

function advanceClock(durationMs: number) {
  const nowMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

afterEach(() => jest.restoreAllMocks());

test('the bundled directory is valid and needs no default from the schema', () => {
  expect(directorySchema.parse(bundledDirectory)).toEqual(bundledDirectory);
});

describe('a failed refresh', () => {
  const duplicateTopics = [...MINIMAL_DIRECTORY.topics, ...MINIMAL_DIRECTORY.topics];
  const expectedState = { isOutdated: true, directory: { version: bundledDirectory.version } };

  test('acceptance check 11: an unreachable server leaves the previous download', async () => {
    const device = await createDeviceWithDownload();
    advanceClock(8 * DAY_MS);

    const state = await launchStore((request) => request.socket.destroy(), { device });

    expect(state).toMatchObject({ isOutdated: true, directory: { version: 'minimal-1' } });
  });

  test.each([
    ['status 500', createHandler(500)],
    ['status 404 with a valid body', createHandler(404, JSON.stringify(MINIMAL_DIRECTORY))],
    ['malformed JSON', createHandler(200, '{"version": "2", "instit')],
    ["a captive portal's HTML", createHandler(200, '<html><body>Sign in</body></html>')],
    ['no institutions', createJsonHandler({ ...MINIMAL_DIRECTORY, institutions: [] })],
    ['no topics', createJsonHandler({ ...MINIMAL_DIRECTORY, topics: [] })],
    ['duplicate topic ids', createJsonHandler({ ...MINIMAL_DIRECTORY, topics: duplicateTopics })],
    ['over 5 MB', createJsonHandler(buildDirectoryWithTopicBody('a'.repeat(MAX_RESPONSE_BYTES)))],
  ])('keeps the previous copy after a response with %s', async (_, handler) => {
    expect(await launchStore(handler)).toMatchObject(expectedState);
  });

  test('keeps the previous copy when the server hangs', async () => {
    expect(await launchStore(() => undefined, { timeoutMs: 50 })).toMatchObject(expectedState);
  });

  test('does not reset the age', async () => {
    const { settings } = await launchStore(createHandler(500));

    expect(settings.directoryFetchedAt).toBeNull();
  });
});

describe('the request at launch', () => {
  test.each([
    [6.9, 0],
    [7.1, 1],
    [-1, 1],
  ])('at an age of %d days is sent %d times', async (ageDays, expectedCount) => {
    const { handler, requests } = createRecordingHandler();

    await launchStore(handler, { device: await createDeviceWithDirectoryAge(ageDays * DAY_MS) });

    expect(requests).toHaveLength(expectedCount);
  });

  test('names the bundled version on a new installation', async () => {
    const { handler, requests } = createRecordingHandler();

    await launchStore(handler);

    expect(requests[0]?.['if-none-match']).toBe(`W/"${bundledDirectory.version}"`);
  });

  test("repeats the host's own ETag after a download", async () => {
    const device = await createDeviceWithDownload();
    const { handler, requests } = createRecordingHandler();
    advanceClock(8 * DAY_MS);

    await launchStore(handler, { device });

    expect(requests[0]?.['if-none-match']).toBe('"static-host-etag"');
  });

  test('resets the age on status 304', async () => {
    const device = await createDeviceWithDirectoryAge(8 * DAY_MS);
    const { handler, requests } = createRecordingHandler();

    await launchStore(handler, { device });
    await launchStore(handler, { device });

    expect(requests).toHaveLength(1);
  });
});

describe('a download', () => {
  test('without helplines or holidays keeps the bundled ones', async () => {
    const { directory } = await launchStore(createJsonHandler(MINIMAL_DIRECTORY));

    const { helplines, holidays } = bundledDirectory;
    expect(directory).toMatchObject({ version: 'minimal-1', helplines, holidays });
  });

  test.each(['unknown', null, undefined])('lists an institution whose lat is %s', async (lat) => {
    const institutions = [{ ...MINIMAL_DIRECTORY.institutions[0], lat }];

    const state = await launchStore(createJsonHandler({ ...MINIMAL_DIRECTORY, institutions }));

    expect(state.directory?.institutions).toMatchObject([{ id: 'sample-office', lat: null }]);
  });

  test('is replaced by a newer bundled copy after an app update', async () => {
    const device = await createDeviceWithDownload();
    const bundled = { ...bundledDirectory, version: 'newer', updatedAt: '2100-01-01T00:00:00Z' };

    const { directory } = await launchStore(createHandler(500), { device, bundled });

    expect(directory?.version).toBe('newer');
  });

  test('is replaced by the bundled copy when its stored value is corrupt', async () => {
    const device = createFakeDevice({ storedValues: { directory: '{"formatVer' } });

    const { directory } = await launchStore(createHandler(500), { device });

    expect(directory?.version).toBe(bundledDirectory.version);
  });

  test('too large to store is used without resetting the age', async () => {
    const handler = createJsonHandler(buildDirectoryWithTopicBody('a'.repeat(3_000_000)));

    expect(await launchStore(handler)).toMatchObject({
      directory: { version: 'minimal-1' },
      settings: { directoryFetchedAt: null },
    });
  });

  test('is used when the disk is full', async () => {
    const device = createFakeDevice({ storageFault: 'writeFails' });

    const { directory } = await launchStore(createJsonHandler(MINIMAL_DIRECTORY), { device });

    expect(directory?.version).toBe('minimal-1');
  });

  test('is discarded when the store is reset during its request', async () => {
    const device = await createDeviceWithDirectoryAge(0);

    await runWithLocalServer(createJsonHandler(MINIMAL_DIRECTORY), async (baseUrl) => {
      const { store } = await createTestStores(baseUrl, { device });
      await store.loadDirectory();
      const refresh = store.refreshDirectory();
      store.setState(store.getInitialState());
      await refresh;
    });

    expect(device.getState().storedValues).not.toHaveProperty('directory');
  });
});

test('two simultaneous manual refreshes send one request', async () => {
  const device = await createDeviceWithDirectoryAge(0);
  const { handler, requests } = createRecordingHandler();

  await runWithLocalServer(handler, async (baseUrl) => {
    const { store } = await createTestStores(baseUrl, { device });
    await store.loadDirectory();
    await Promise.all([store.refreshDirectory(), store.refreshDirectory()]);
  });

  expect(requests).toHaveLength(1);
});
