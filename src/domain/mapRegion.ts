import type { Coordinates } from './coordinates';
import { getDistanceM } from './distance';

/** A centre and a span, in degrees. */
export type MapRegion = Coordinates & { latDelta: number; lonDelta: number };

const BOGOTA_REGION: MapRegion = { lat: 4.64, lon: -74.11, latDelta: 0.3, lonDelta: 0.22 };
const MIN_DELTA_DEGREES = 0.006;
const PADDING_FACTOR = 1.4;
const NEARBY_POINT_COUNT = 6;
/** Covers the urban area. Points in rural Sumapaz would shrink the city to one cluster. */
const NEARBY_RADIUS_M = 25_000;

function getRange(values: number[]): { center: number; delta: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return {
    center: (min + max) / 2,
    delta: Math.max(MIN_DELTA_DEGREES, (max - min) * PADDING_FACTOR),
  };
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

function selectNearbyPoints(points: Coordinates[], center: Coordinates): Coordinates[] {
  return points.filter((point) => getDistanceM(center, point) <= NEARBY_RADIUS_M);
}

/**
 * Encloses `origin` and the first nearby `points`, which are sorted by distance from it. When none
 * is nearby, it encloses the urban points, or else every point.
 */
export function getResultsRegion(points: Coordinates[], origin: Coordinates | null): MapRegion {
  const nearbyPoints = origin ? selectNearbyPoints(points, origin) : [];
  if (origin && nearbyPoints.length > 0) {
    return getEnclosingRegion([origin, ...nearbyPoints.slice(0, NEARBY_POINT_COUNT)]);
  }
  const urbanPoints = selectNearbyPoints(points, BOGOTA_REGION);
  return getEnclosingRegion(urbanPoints.length > 0 ? urbanPoints : points);
}
