import { use, useEffect, useState } from 'react';

import { createAlertLocationStore, type AlertLocationStore } from '../store/alertLocationStore';
import { CoveredContext } from './useAnnouncement';
import { useServices } from './useAppContext';

const STALENESS_CHECK_INTERVAL_MS = 5000;

/** Starts a lookup on mount and keeps the fix current while the screen is visible. */
export function useAlertLocationStore(): AlertLocationStore {
  const { location } = useServices();
  const [store] = useState(() => createAlertLocationStore(location));
  const isCovered = use(CoveredContext);

  useEffect(() => {
    if (isCovered) return;
    // The permission or the location switch may have changed in the system settings.
    const wasUnavailable = store.getState().unavailableReason !== null;
    void (wasUnavailable ? store.refreshLocation() : store.refreshStaleLocation());
    const timer = setInterval(store.refreshStaleLocation, STALENESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCovered, store]);

  return store;
}
