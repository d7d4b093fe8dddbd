import { useEffect, useState } from 'react';

import { createAlertLocationStore, type AlertLocationStore } from '../store/alertLocationStore';
import { useServices, useSession } from './useAppContext';

const STALENESS_CHECK_INTERVAL_MS = 5000;

/** Starts a lookup on mount and keeps the fix current while the app is active. */
export function useAlertLocationStore(): AlertLocationStore {
  const { location } = useServices();
  const [store] = useState(() => createAlertLocationStore(location));
  const isActive = useSession((session) => session.lifecycleState === 'active');

  useEffect(() => {
    if (!isActive) return;
    // The permission or the location switch may have changed in the system settings.
    const wasUnavailable = store.getState().unavailableReason !== null;
    void (wasUnavailable ? store.refreshLocation() : store.refreshStaleLocation());
    const timer = setInterval(store.refreshStaleLocation, STALENESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, store]);

  return store;
}
