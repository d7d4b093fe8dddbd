import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 740;

/** Returns the height between the system bars, reduced in proportion to enlarged text. */
export function useUsableHeight(): number {
  const { fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (useSafeAreaFrame().height - top - bottom) / Math.max(fontScale, 1);
}

/** True when a screen needs its tighter layout to fit without scrolling. */
export function useIsCompactHeight(): boolean {
  return useUsableHeight() < MIN_REGULAR_HEIGHT;
}
