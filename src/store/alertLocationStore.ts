import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAlertLocation } from '../domain/alertLocation';
import { CURRENT_FIX_TIMEOUT_MS, MAX_FIX_AGE_MS, type LocationFix } from '../domain/locationFix';
import { resolveWithTimeout } from '../domain/resolveWithTimeout';
import type { LocationService } from '../platform/locationService';

const LAST_KNOWN_FIX_TIMEOUT_MS = 1000;
/** Short enough that the next lookup ends before the current fix is a minute old. */
const LOOKUP_VALIDITY_MS = 45_000;
const FRESH_FIX_VALIDITY_MS = 60_000;

export type AlertLocationState = {
  isLocating: boolean;
  /** The newest fix so far, of any age. */
  fix: LocationFix | null;
  /** Why the last lookup could not ask for a fix. */
  unavailableReason: 'permissionMissing' | 'permissionBlocked' | 'servicesOff' | null;
};

export type AlertLocationStore = StoreApi<AlertLocationState> & {
  /** Joins the lookup in progress or starts one. Resolves within 10 s and never prompts. */
  refreshLocation(): Promise<void>;
  /** Like `refreshLocation`, but resolves at once after a recent lookup or with a fresh fix. */
  refreshStaleLocation(): Promise<void>;
};

/** Lives as long as one alert screen, so no position stays in memory after it. */
export function createAlertLocationStore(location: LocationService): AlertLocationStore {
  const store = createStore<AlertLocationState>(() => ({
    isLocating: true,
    fix: null,
    unavailableReason: null,
  }));
  let pendingLookup: Promise<void> | null = null;
  let lookupEndedAtMs = -Infinity;
  let freshFixAtMs = -Infinity;

  async function findUnavailableReason(): Promise<AlertLocationState['unavailableReason']> {
    const permission = await location.getPermission();
    if (permission === 'blocked') return 'permissionBlocked';
    if (permission !== 'granted') return 'permissionMissing';
    return (await location.hasServicesEnabled()) ? null : 'servicesOff';
  }

  async function loadLastKnownFix(): Promise<void> {
    const fix = await location.getLastKnownFix(MAX_FIX_AGE_MS);
    // On a phone with a slow clock, `fix` is dated in the future and would replace a usable one.
    if (fix === null || getAlertLocation(fix, Date.now()) === null) return;
    const newestTimestampMs = store.getState().fix?.timestampMs ?? -Infinity;
    if (fix.timestampMs > newestTimestampMs) store.setState({ fix });
  }

  async function loadFix(): Promise<void> {
    const unavailableReason = await findUnavailableReason();
    store.setState({ unavailableReason });
    if (unavailableReason !== null) return;
    // The fallback loads in parallel, so it is ready at the timeout or when the wait is skipped.
    const fallback = resolveWithTimeout(loadLastKnownFix(), LAST_KNOWN_FIX_TIMEOUT_MS, undefined);
    try {
      const fix = await location.getCurrentFix();
      // The provider's timestamp would make a fresh fix look old on a phone with a wrong clock.
      freshFixAtMs = Date.now();
      store.setState({ fix: { ...fix, timestampMs: freshFixAtMs } });
    } catch {
      await fallback;
    }
  }

  async function runLookup(): Promise<void> {
    store.setState({ isLocating: true });
    await resolveWithTimeout(loadFix(), CURRENT_FIX_TIMEOUT_MS, undefined);
    pendingLookup = null;
    lookupEndedAtMs = Date.now();
    store.setState({ isLocating: false });
  }

  function refreshLocation(): Promise<void> {
    pendingLookup ??= runLookup();
    return pendingLookup;
  }

  async function refreshStaleLocation(): Promise<void> {
    const isStale = Math.abs(Date.now() - lookupEndedAtMs) >= LOOKUP_VALIDITY_MS;
    const lookup = isStale ? refreshLocation() : pendingLookup;
    if (Math.abs(Date.now() - freshFixAtMs) >= FRESH_FIX_VALIDITY_MS) await lookup;
  }

  return { ...store, refreshLocation, refreshStaleLocation };
}
