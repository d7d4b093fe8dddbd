import type { Coordinates } from './coordinates';
import { getDistanceM } from './distance';

/** A centre and a span, in degrees. */
export type MapRegion = Coordinates & { latDelta: number; lonDelta: number };

const BOGOTA_REGION: MapRegion = { lat: 4.64, lon: -74.11, latDelta: 0.3, lonDelta: 0.22 };
const MIN_DELTA = 0.006;
const PADDING_FACTOR = 1.4;
const NEARBY_POINT_COUNT = 6;
const MAX_ORIGIN_DISTANCE_M = 50_000;
const URBAN_RADIUS_M = 25_000;

function getRange(values: number[]): { center: number; delta: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, delta: Math.max(MIN_DELTA, (max - min) * PADDING_FACTOR) };
}

export function getEnclosingRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) return BOGOTA_REGION;
  const latRange = getRange(points.map(({ lat }) => lat));
  const lonRange = getRange(points.map(({ lon }) => lon));
  return {
    lat: latRange.center,
    lon: lonRange.center,
    latDelta: latRange.delta,
    lonDelta: lonRange.delta,
  };
}

/**
 * Encloses `origin` and the first of `points`, which are sorted by distance from it. Without an
 * origin, or with one outside the city, it encloses the urban points: those in rural Sumapaz
 * would shrink the city to one cluster.
 */
export function getResultsRegion(points: Coordinates[], origin: Coordinates | null): MapRegion {
  const [nearestPoint] = points;
  if (origin && nearestPoint && getDistanceM(origin, nearestPoint) <= MAX_ORIGIN_DISTANCE_M) {
    return getEnclosingRegion([origin, ...points.slice(0, NEARBY_POINT_COUNT)]);
  }
  const urbanPoints = points.filter(
    (point) => getDistanceM(BOGOTA_REGION, point) <= URBAN_RADIUS_M,
  );
  return getEnclosingRegion(urbanPoints.length > 0 ? urbanPoints : points);
}
