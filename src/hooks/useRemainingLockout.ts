import { useEffect } from 'react';

import { getRemainingLockoutMs } from '../domain/lockout';
import { useSettings } from './useAppContext';
import { useCurrentTimeMs } from './useCurrentTime';
import { usePinActions } from './usePinActions';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Returns the time until a PIN is accepted again, or 0 outside a lockout. */
export function useRemainingLockoutMs(): number {
  const { alignLockoutWithClock } = usePinActions();
  const nowMs = useCurrentTimeMs(COUNTDOWN_INTERVAL_MS);
  useEffect(() => void alignLockoutWithClock(), [alignLockoutWithClock, nowMs]);
  return useSettings((settings) => getRemainingLockoutMs(settings, nowMs));
}
