import type { StoreDependencies } from './storeDependencies';

export type GeoStore = { clearGeoData(): void };

export function createGeoStore(dependencies: StoreDependencies): GeoStore {
  return { clearGeoData: () => undefined };
}
