import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MIN_PIN_LENGTH } from '../../domain/pin';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { makeStyles, radii, spacing } from '../../theme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_TIMING = { duration: 45 };

type Props = { digitCount: number; hasError: boolean };

/** Starts with `MIN_PIN_LENGTH` dots for every PIN, so that it never reveals the PIN's length. */
export function PinDots({ digitCount, hasError }: Props): ReactNode {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const label = t('keypad.digitCount', { count: digitCount });
  useAnnouncement(digitCount > 0 ? label : null);

  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (!hasError) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, SHAKE_TIMING))));
  }, [hasError, offset]);

  return (
    <Animated.View accessible role="img" aria-label={label} style={[styles.row, shakeStyle]}>
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filled]} />
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onBrand,
  },
  filled: { backgroundColor: colors.onBrand },
}));
