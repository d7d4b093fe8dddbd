import { useSyncExternalStore } from 'react';

import { useServices } from './useAppContext';

/** Returns the system's text size setting as a factor: 2 at 200%. */
export function useFontScale(): number {
  const { display } = useServices();
  return useSyncExternalStore(display.subscribe, display.getFontScale);
}
