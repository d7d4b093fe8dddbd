const BACKGROUND_LOCK_DELAY_MS = 60_000;

/** A negative `backgroundDurationMs` means that the clock was set back, which also locks. */
export function shouldLockAfterBackground(backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= BACKGROUND_LOCK_DELAY_MS;
}
