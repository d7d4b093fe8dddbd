export type Coordinates = { lat: number; lon: number };

type NullableCoordinates = { lat: number | null; lon: number | null };

/** Returns null for a missing or out-of-range value, and for 0,0, which data sets use as "none". */
export function getValidCoordinates({ lat, lon }: NullableCoordinates): Coordinates | null {
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** Returns `LAT,LON` to about one metre. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}
