import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles, radii, spacing } from '../../theme';

const ANIMATION_CONFIG = { duration: 180 };

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ value, maxValue }: { value: number; maxValue: number }): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * value) / maxValue}%`, ANIMATION_CONFIG),
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.outline },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
