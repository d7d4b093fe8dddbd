import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { gradients, makeStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Sunrise } from './artwork/Sunrise';
import { Card } from './Card';

type Props = { title: string; overline?: string; message?: string; onPress?(): void };

const ARTWORK_WIDTH_RATIO = 0.56;
const MAX_ARTWORK_WIDTH = 240;

/** A brand gradient card with the sunrise. */
export function HeroCard({ title, overline, message, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  return (
    <Card onPress={onPress} style={styles.card}>
      <LinearGradient
        colors={gradients.brand}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.artwork}>
        <Sunrise width={Math.min(width * ARTWORK_WIDTH_RATIO, MAX_ARTWORK_WIDTH)} />
      </View>
      <View style={styles.text}>
        {overline && (
          <AppText variant="captionStrong" color="onBrandMuted">
            {overline}
          </AppText>
        )}
        <AppText variant="heading" color="onBrand">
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
  artwork: { position: 'absolute', right: -1, bottom: -1 },
  text: { width: '64%', gap: spacing.xs },
}));
