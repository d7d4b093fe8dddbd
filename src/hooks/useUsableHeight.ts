import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

/** Returns the height between the system bars, reduced in proportion to enlarged text. */
export function useUsableHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return (useSafeAreaFrame().height - top - bottom) / Math.max(useFontScale(), 1);
}
