import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True below the lock, the blank screen, a sheet or a dialog. */
export const CoveredContext = createContext(false);

/** Has the screen reader speak `message` when it changes, unless an overlay covers the caller. */
export function useAnnouncement(message: string | null): void {
  const isCovered = use(CoveredContext);
  useEffect(() => {
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isCovered]);
}
