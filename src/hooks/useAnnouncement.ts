import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True below the lock, the blank screen, a sheet or a dialog. */
export const CoveredContext = createContext(false);

/** Has the screen reader speak `message`, unless an overlay or another screen hides the caller. */
export function useAnnouncement(message: string | null): void {
  const isCovered = use(CoveredContext);
  // Undefined outside the navigator, as on the lock screen.
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isVisible = !isCovered && (navigation?.isFocused() ?? true);
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isCovered, navigation]);
}
