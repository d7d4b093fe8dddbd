import * as Location from 'expo-location';

import type { LocationFix } from '../../domain/locationFix';
import type { LocationService, PermissionStatus } from '../locationService';

function toPermissionStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  return response.granted || response.canAskAgain ? response.status : 'blocked';
}

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
  };
}

export const location: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  getCurrentFix: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(toLocationFix),
  async getLastKnownFix(maxAgeMs) {
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position && toLocationFix(position);
  },
};
