import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, radii, sizes, toneColors, useFillStyles, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone | 'gradient' };

/** An icon on a pale circle, or on a gradient tile. */
export const IconBadge = memo(function IconBadge({ icon, tone = 'primary' }: Props): ReactNode {
  const fillStyles = useFillStyles();
  if (tone === 'gradient') {
    return (
      <LinearGradient colors={gradients.tile} style={[styles.badge, styles.tile]}>
        <Icon name={icon} color="onBrand" />
      </LinearGradient>
    );
  }
  const { foreground, container } = toneColors[tone];
  return (
    <View style={[styles.badge, fillStyles[container]]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tile: { borderRadius: radii.tile },
});
