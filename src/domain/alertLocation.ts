import type { Coordinates } from './coordinates';
import { MAX_FIX_AGE_MS, type LocationFix } from './locationFix';

const MINUTE_MS = 60_000;
/** About one city block. */
const MAX_PRECISE_ACCURACY_M = 100;

export type AlertLocation = Coordinates & {
  /** 0 for a fresh fix. */
  ageMinutes: number;
  /** Null unless the error is large enough to state in the message. */
  errorRadiusM: number | null;
};

/** Returns null when `fix` is 15 min old, or so far ahead of `nowMs` that its age is unknown. */
export function getAlertLocation(fix: LocationFix | null, nowMs: number): AlertLocation | null {
  if (fix === null) return null;
  const { lat, lon, accuracyM, timestampMs } = fix;
  const ageMs = nowMs - timestampMs;
  if (ageMs >= MAX_FIX_AGE_MS || ageMs < -MINUTE_MS) return null;
  return {
    lat,
    lon,
    ageMinutes: Math.max(0, Math.floor(ageMs / MINUTE_MS)),
    errorRadiusM: accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M ? accuracyM : null,
  };
}
