import type { Coordinates } from '../../src/domain/coordinates';
import type { LocationFix } from '../../src/domain/locationFix';
import type { LocationService, PermissionStatus } from '../../src/platform/locationService';
import type { FakeDevice } from './fakeDevice';
import { createPendingPromise } from './pendingPromise';

type LocationState = {
  locationPermission: PermissionStatus;
  /** Her answer to the permission prompt. */
  locationPromptAnswer: PermissionStatus | 'hangs';
  locationPromptCount: number;
  hasLocationServices: boolean;
  currentFix: 'resolves' | 'rejects' | 'hangs';
  /** Null when the phone has no last known fix. */
  lastKnownFixAgeMs: number | 'hangs' | null;
  position: Coordinates;
  accuracyM: number;
};

export const INITIAL_LOCATION_STATE: LocationState = {
  locationPermission: 'undetermined',
  locationPromptAnswer: 'granted',
  locationPromptCount: 0,
  hasLocationServices: true,
  currentFix: 'resolves',
  lastKnownFixAgeMs: null,
  position: { lat: 4.59808, lon: -74.07604 },
  accuracyM: 15,
};

export function createFakeLocationService(device: FakeDevice): LocationService {
  function createFix(ageMs: number): LocationFix {
    const { locationPermission, position, accuracyM } = device.getState();
    if (locationPermission !== 'granted') {
      throw new Error(`locationPermission is ${locationPermission}`);
    }
    return { ...position, accuracyM, timestampMs: Date.now() - ageMs };
  }

  return {
    getPermission: async () => device.getState().locationPermission,
    async requestPermission() {
      const { locationPermission, locationPromptAnswer, locationPromptCount } = device.getState();
      if (['granted', 'blocked'].includes(locationPermission)) return locationPermission;
      device.setState({ locationPromptCount: locationPromptCount + 1 });
      if (locationPromptAnswer === 'hangs') return createPendingPromise();
      device.setState({ locationPermission: locationPromptAnswer });
      return locationPromptAnswer;
    },
    hasServicesEnabled: async () => device.getState().hasLocationServices,
    async getCurrentFix() {
      const { currentFix, hasLocationServices } = device.getState();
      if (currentFix === 'hangs') return createPendingPromise();
      if (currentFix === 'rejects' || !hasLocationServices) throw new Error('Provider unavailable');
      return createFix(0);
    },
    async getLastKnownFix(maxAgeMs) {
      const ageMs = device.getState().lastKnownFixAgeMs;
      if (ageMs === 'hangs') return createPendingPromise();
      return ageMs === null || ageMs > maxAgeMs ? null : createFix(ageMs);
    },
  };
}
