import { createFakeDevice, type DeviceState } from '../../dev/fakes/fakeDevice';
import { createFakeGeoService } from '../../dev/fakes/fakeGeoService';
import { createFakeLocationService } from '../../dev/fakes/fakeLocationService';
import type { RouteRequest } from '../../src/domain/route';
import { createGeoStore } from '../../src/store/geoStore';

const CACHE_TTL_MS = 10 * 60_000;
const REQUEST: RouteRequest = {
  from: { lat: 4.6, lon: -74.08 },
  to: { lat: 4.62, lon: -74.1 },
  mode: 'walk',
  language: 'es',
};

function createTestStore(state?: Partial<DeviceState>) {
  const device = createFakeDevice({ locationPermission: 'granted', ...state });
  const services = {
    geo: createFakeGeoService(device),
    location: createFakeLocationService(device),
  };
  return { device, store: createGeoStore({ services }) };
}

beforeEach(() => jest.useFakeTimers());

describe('cache', () => {
  test.each([
    [CACHE_TTL_MS - 1, 1],
    [CACHE_TTL_MS, 2],
    [-1, 2],
  ])('a route repeated after %d ms makes %d requests in total', async (elapsedMs, expected) => {
    const { store, device } = createTestStore();
    await store.getRoute(REQUEST);
    jest.setSystemTime(Date.now() + elapsedMs);
    await store.getRoute(REQUEST);
    expect(device.getState().geoRequestCount).toBe(expected);
  });

  test.each([
    { mode: 'drive' },
    { language: 'en' },
    { from: REQUEST.to },
    { to: REQUEST.from },
  ] as const)('a route with %j is a separate entry', async (change) => {
    const { store, device } = createTestStore();
    await store.getRoute(REQUEST);
    await store.getRoute({ ...REQUEST, ...change });
    expect(device.getState().geoRequestCount).toBe(2);
  });

  test('keeps an address', async () => {
    const { store, device } = createTestStore();
    await store.searchAddress('kennedy');
    await store.searchAddress(' Kennedy ');
    expect(device.getState().geoRequestCount).toBe(1);
  });

  test('does not keep a failure', async () => {
    const { store, device } = createTestStore({ geoFault: 'refuses' });
    await store.getRoute(REQUEST);
    device.setState({ geoFault: null });
    expect((await store.getRoute(REQUEST)).isOk).toBe(true);
  });
});

describe('clearGeoData', () => {
  test('removes the origin', async () => {
    const { store } = createTestStore();
    await store.searchAddress('kennedy');
    store.clearGeoData();
    expect(store.getState().origin).toBeNull();
  });

  test('a late route does not refill the cache', async () => {
    const { store, device } = createTestStore();
    const pendingRoute = store.getRoute(REQUEST);
    store.clearGeoData();
    await pendingRoute;
    await store.getRoute(REQUEST);
    expect(device.getState().geoRequestCount).toBe(2);
  });

  test.each(['searchAddress', 'refreshDeviceOrigin', 'requestDeviceOrigin'] as const)(
    'a late result of %s sets no origin',
    async (action) => {
      const { store } = createTestStore();
      const pendingAction = store[action]('kennedy');
      store.clearGeoData();
      await pendingAction;
      expect(store.getState()).toEqual(store.getInitialState());
    },
  );
});

describe('device origin', () => {
  test('a refresh never prompts for the permission', async () => {
    const { store, device } = createTestStore({ locationPermission: 'undetermined' });
    await store.refreshDeviceOrigin();
    expect(device.getState().locationPromptCount).toBe(0);
  });

  test('a refresh keeps a typed address', async () => {
    const { store } = createTestStore();
    await store.searchAddress('kennedy');
    await store.refreshDeviceOrigin();
    expect(store.getState().origin).toMatchObject({ label: 'Kennedy' });
  });

  test('a refresh follows her when she has moved', async () => {
    const { store, device } = createTestStore();
    await store.refreshDeviceOrigin();
    device.setState({ position: REQUEST.to });
    await store.refreshDeviceOrigin();
    expect(store.getState().origin).toMatchObject(REQUEST.to);
  });

  test('a refresh ignores a move of a few metres', async () => {
    const { store, device } = createTestStore({ position: REQUEST.from });
    await store.refreshDeviceOrigin();
    device.setState({ position: { ...REQUEST.from, lat: 4.6001 } });
    await store.refreshDeviceOrigin();
    expect(store.getState().origin).toMatchObject(REQUEST.from);
  });

  test('uses the last known fix while the current one is pending', async () => {
    const { store } = createTestStore({ currentFix: 'hangs', lastKnownFixAgeMs: 60_000 });
    void store.refreshDeviceOrigin();
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().origin?.kind).toBe('device');
  });

  test('reports no fix after 10 s', async () => {
    const { store } = createTestStore({ currentFix: 'hangs', lastKnownFixAgeMs: 'hangs' });
    void store.requestDeviceOrigin();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(store.getState()).toMatchObject({ originError: 'no_fix', isResolvingOrigin: false });
  });

  test('falls back to the last known fix when the provider fails', async () => {
    const { store, device } = createTestStore();
    await store.refreshDeviceOrigin();
    device.setState({ currentFix: 'rejects', lastKnownFixAgeMs: 60_000 });
    await store.refreshDeviceOrigin();
    expect(store.getState().origin?.kind).toBe('device');
  });

  test('the timeout of a pending fix does not remove an address typed meanwhile', async () => {
    const { store } = createTestStore({ currentFix: 'hangs' });
    void store.requestDeviceOrigin();
    await jest.advanceTimersByTimeAsync(0);
    await store.searchAddress('kennedy');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(store.getState().origin).toMatchObject({ label: 'Kennedy' });
  });
});
