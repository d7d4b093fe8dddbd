import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CHROME_FONT_SCALE } from '../theme';
import { useFontScale } from './useFontScale';
import { useUsableHeight } from './useUsableHeight';

const BREAKPOINTS = { compactHeight: 740, shortHeight: 640, narrowWidth: 360 };

type SizeClasses = {
  /** A 360×740 phone or a smaller one: spacing and type tighten. */
  isCompact: boolean;
  /** A 360×640 phone or a smaller one: optional content is left out too. */
  isShort: boolean;
  /** A phone under 360 wide: a row holds less. */
  isNarrow: boolean;
  /** Text is too large for a fixed area or for columns. */
  hasLargeText: boolean;
};

/** The app's only breakpoints. Enlarged text counts as a proportionally smaller screen. */
export function useSizeClasses(): SizeClasses {
  const fontScale = useFontScale();
  const usableHeight = useUsableHeight();
  const usableWidth = useSafeAreaFrame().width / Math.max(fontScale, 1);
  return {
    isCompact: usableHeight < BREAKPOINTS.compactHeight,
    isShort: usableHeight < BREAKPOINTS.shortHeight,
    isNarrow: usableWidth < BREAKPOINTS.narrowWidth,
    hasLargeText: fontScale > MAX_CHROME_FONT_SCALE,
  };
}
