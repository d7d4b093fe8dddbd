import type { Coordinates } from './coordinates';
import type { Language } from './language';

export const TRAVEL_MODES = ['walk', 'drive', 'transit'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

export type TransitRide = {
  line: string;
  headsign: string | null;
  boardingStop: string;
  alightingStop: string;
  stopCount: number;
};

export type RouteStep = {
  kind: TravelMode;
  instruction: string;
  distanceM: number;
  durationS: number;
  transit: TransitRide | null;
};

export type Route = {
  distanceM: number;
  durationS: number;
  geometry: [lon: number, lat: number][];
  steps: RouteStep[];
};

export type RouteRequest = {
  from: Coordinates;
  to: Coordinates;
  mode: TravelMode;
  language: Language;
};

/** A transit route without a transit step is a walk. */
export function getEffectiveMode(route: Route, requestedMode: TravelMode): TravelMode {
  const hasRide = route.steps.some((step) => step.kind === 'transit');
  return requestedMode === 'transit' && !hasRide ? 'walk' : requestedMode;
}

/** Returns `25 min`, `1 h` or `1 h 5 min`, rounded up to the minute. */
export function formatTravelDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
