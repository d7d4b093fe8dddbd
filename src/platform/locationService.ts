import type { LocationFix } from '../domain/locationFix';

/** `blocked` is a permanent denial, which only the system settings can undo. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

/** Any of these promises may reject or never settle; callers apply their own timeouts. */
export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  hasServicesEnabled(): Promise<boolean>;
  getCurrentFix(): Promise<LocationFix>;
  getLastKnownFix(maxAgeMs: number): Promise<LocationFix | null>;
}
