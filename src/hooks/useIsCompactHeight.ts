import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 740;

/** True when the screen is too short, at the current font size, for artwork above a keypad. */
export function useIsCompactHeight(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().height / Math.max(fontScale, 1) < MIN_REGULAR_HEIGHT;
}
