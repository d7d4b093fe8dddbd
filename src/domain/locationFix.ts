import type { Coordinates } from './coordinates';

export const CURRENT_FIX_TIMEOUT_MS = 10_000;
/** A last known fix must be younger than this. */
export const MAX_FIX_AGE_MS = 15 * 60_000;

export type LocationFix = Coordinates & { accuracyM: number | null; timestampMs: number };
