import type { Coordinates } from './coordinates';
import type { Language } from './language';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const DECIMAL_SEPARATORS: Record<Language, string> = { es: ',', en: '.' };

/** The straight-line distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns `650 m`, `1,8 km` or `15 km`. */
export function formatDistance(distanceM: number, language: Language): string {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  if (roundedM < 1000) return `${roundedM} m`;
  const distanceKm = Number((roundedM / 1000).toFixed(roundedM < 10_000 ? 1 : 0));
  return `${distanceKm} km`.replace('.', DECIMAL_SEPARATORS[language]);
}
