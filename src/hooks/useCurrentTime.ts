import { useEffect, useState } from 'react';

import { useServices } from './useAppContext';

/** Returns `Date.now()`, refreshed every `intervalMs` and whenever the app's state changes. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const refreshTime = (): void => setNowMs(Date.now());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);
  return nowMs;
}
