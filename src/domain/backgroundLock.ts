const BACKGROUND_LOCK_DELAY_MS = 60_000;

/** Anyone can set the wall clock, and the monotonic clock may stop while the phone sleeps. */
export type ClockReading = { wallMs: number; monotonicMs: number };

/** Locks when either clock reaches the delay, or when the wall clock precedes `start`. */
export function shouldLockAfterBackground(start: ClockReading, end: ClockReading): boolean {
  const durationMs = Math.max(end.wallMs - start.wallMs, end.monotonicMs - start.monotonicMs);
  return end.wallMs < start.wallMs || durationMs >= BACKGROUND_LOCK_DELAY_MS;
}
