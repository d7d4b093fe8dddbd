import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCachedGeoService } from '../api/cachedGeoService';
import type { GeocodeError, GeoService } from '../api/geoService';
import { getDistanceM } from '../domain/distance';
import { CURRENT_FIX_TIMEOUT_MS, MAX_FIX_AGE_MS, type LocationFix } from '../domain/locationFix';
import type { AddressMatch, Origin } from '../domain/origin';
import { resolveWithTimeout } from '../domain/resolveWithTimeout';
import type { PermissionStatus } from '../platform/locationService';
import type { Services } from '../platform/services';

const DEVICE_QUERY_TIMEOUT_MS = 1_000;
const PERMISSION_PROMPT_TIMEOUT_MS = 60_000;
/** A smaller move is GPS noise, which would reorder the list and miss the route cache. */
const MIN_MOVE_DISTANCE_M = 50;

type LocationError = 'permission_denied' | 'permission_blocked' | 'no_fix';
export type OriginError = LocationError | GeocodeError;

export type GeoState = {
  origin: Origin | null;
  /** `address` once she has chosen to type one, which ends automatic location. */
  originSource: Origin['kind'];
  isResolvingOrigin: boolean;
  originError: OriginError | null;
};

export type GeoStore = StoreApi<GeoState> & {
  getLocationPermission(): Promise<PermissionStatus>;
  /** Locates the phone if the permission is already granted. Never prompts. */
  refreshDeviceOrigin(): Promise<void>;
  /** Locates the phone, with the system's permission prompt if it is needed. */
  requestDeviceOrigin(): Promise<void>;
  searchAddress(query: string): Promise<void>;
  selectAddress(match: AddressMatch): void;
  /** Drops the origin and any pending request for one, so that she can type an address. */
  startAddressEntry(): void;
  getRoute: GeoService['getRoute'];
  clearGeoData(): void;
};

type Dependencies = { services: Pick<Services, 'geo' | 'location'> };

const INITIAL_STATE: GeoState = {
  origin: null,
  originSource: 'device',
  isResolvingOrigin: false,
  originError: null,
};

/** Holds her origin and the response cache, in memory only. */
export function createGeoStore({ services }: Dependencies): GeoStore {
  const { location } = services;
  const store = createStore<GeoState>(() => INITIAL_STATE);
  let geoService = createCachedGeoService(services.geo);
  let originRequest = new AbortController();

  /** Aborts the pending origin request, and returns the signal of the one that replaces it. */
  function resetState(state: Partial<GeoState> = {}): AbortSignal {
    originRequest.abort();
    originRequest = new AbortController();
    store.setState({ ...INITIAL_STATE, ...state });
    return originRequest.signal;
  }

  function getLocationPermission(): Promise<PermissionStatus> {
    return resolveWithTimeout(location.getPermission(), DEVICE_QUERY_TIMEOUT_MS, 'undetermined');
  }

  function setDeviceOrigin({ lat, lon, accuracyM }: LocationFix): void {
    const { origin } = store.getState();
    if (origin && getDistanceM(origin, { lat, lon }) < MIN_MOVE_DISTANCE_M) return;
    store.setState({ origin: { kind: 'device', lat, lon, accuracyM } });
  }

  /** Uses the last known fix while the current one is pending. */
  async function locateDevice(signal: AbortSignal): Promise<void> {
    store.setState({ isResolvingOrigin: true, originError: null });
    const pendingFix = resolveWithTimeout(location.getCurrentFix(), CURRENT_FIX_TIMEOUT_MS, null);
    const lastFix = await resolveWithTimeout(
      location.getLastKnownFix(MAX_FIX_AGE_MS),
      DEVICE_QUERY_TIMEOUT_MS,
      null,
    );
    if (signal.aborted) return;
    if (lastFix) setDeviceOrigin(lastFix);

    const fix = (await pendingFix) ?? lastFix;
    if (signal.aborted) return;
    if (fix) setDeviceOrigin(fix);
    else store.setState({ origin: null, originError: 'no_fix' });
    store.setState({ isResolvingOrigin: false });
  }

  async function refreshDeviceOrigin(): Promise<void> {
    const { signal } = originRequest;
    const permission = await getLocationPermission();
    const { originSource, isResolvingOrigin } = store.getState();
    if (signal.aborted || originSource !== 'device' || isResolvingOrigin) return;
    if (permission === 'granted') await locateDevice(signal);
    else store.setState({ origin: null });
  }

  async function requestDeviceOrigin(): Promise<void> {
    const signal = resetState({ isResolvingOrigin: true });
    const permission = await resolveWithTimeout(
      location.requestPermission(),
      PERMISSION_PROMPT_TIMEOUT_MS,
      'denied',
    );
    if (signal.aborted) return;
    if (permission === 'granted') await locateDevice(signal);
    else if (permission === 'blocked') resetState({ originError: 'permission_blocked' });
    else resetState({ originError: 'permission_denied' });
  }

  async function searchAddress(query: string): Promise<void> {
    const signal = resetState({ originSource: 'address', isResolvingOrigin: true });
    const result = await geoService.geocodeAddress(query.trim());
    if (signal.aborted) return;
    if (result.isOk) store.setState({ origin: { kind: 'address', ...result.value } });
    else store.setState({ originError: result.error });
    store.setState({ isResolvingOrigin: false });
  }

  return {
    ...store,
    getLocationPermission,
    refreshDeviceOrigin,
    requestDeviceOrigin,
    searchAddress,
    selectAddress(match) {
      const origin: Origin = { ...match, kind: 'address', alternatives: [] };
      resetState({ originSource: 'address', origin });
    },
    startAddressEntry() {
      resetState({ originSource: 'address' });
    },
    getRoute: (request) => geoService.getRoute(request),
    clearGeoData() {
      // A late response writes to the discarded cache.
      geoService = createCachedGeoService(services.geo);
      resetState();
    },
  };
}
