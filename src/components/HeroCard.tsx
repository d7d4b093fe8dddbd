import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useSizeClasses } from '../hooks/useSizeClasses';
import { gradients, makeStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Sunrise } from './artwork/Sunrise';
import { Card } from './Card';

type Props = { title: string; overline?: string; message?: string; onPress?(): void };

const ARTWORK_WIDTH_RATIO = 0.56;
const MAX_ARTWORK_WIDTH = 240;
const STACKED_ARTWORK_WIDTH = 160;

/** A brand gradient card with the sunrise beside its text, or below large text. */
export function HeroCard({ title, overline, message, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const { isNarrow, hasLargeText } = useSizeClasses();
  const artworkWidth = hasLargeText
    ? STACKED_ARTWORK_WIDTH
    : Math.min(width * ARTWORK_WIDTH_RATIO, MAX_ARTWORK_WIDTH);
  return (
    <Card onPress={onPress} style={[styles.card, isNarrow && styles.narrowCard]}>
      <LinearGradient
        colors={gradients.brand}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.artwork}>
        <Sunrise width={artworkWidth} />
      </View>
      <View style={[styles.text, hasLargeText && styles.stackedText]}>
        {overline && (
          <AppText variant="captionStrong" color="onBrandMuted">
            {overline}
          </AppText>
        )}
        <AppText variant={isNarrow ? 'subheading' : 'heading'} color="onBrand">
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" color="onBrandMuted">
            {message}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    minHeight: 112,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 0,
    backgroundColor: colors.primaryDark,
  },
  narrowCard: { minHeight: 96 },
  artwork: { position: 'absolute', right: -1, bottom: -1 },
  text: { width: '64%', gap: spacing.xs },
  stackedText: { width: '100%', paddingBottom: 40 },
}));
