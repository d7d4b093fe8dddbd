import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapPin } from '../../domain/mapPins';
import { makeStyles, radii, sizes } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getHelpGroupIcon } from './helpGroupIcons';

/** Android draws a marker into a bitmap of its first size, so every marker has this fixed frame. */
export const MARKER_SIZE = sizes.touchTarget;

export function PinMarker({ pin, isSelected }: { pin: MapPin; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.disc, isSelected ? styles.selectedPin : styles.pin]}>
        <Icon
          name={getHelpGroupIcon(pin.group)}
          size={isSelected ? sizes.icon : sizes.iconSmall}
          color={isSelected ? 'surface' : 'primary'}
        />
      </View>
    </View>
  );
}

export function ClusterMarker({ pinCount }: { pinCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} testID="chrome" style={[styles.frame, styles.halo]}>
      <View style={[styles.disc, styles.cluster]}>
        <AppText variant="tag" color="onPrimary" allowFontScaling={false}>
          {pinCount}
        </AppText>
      </View>
    </View>
  );
}

export function OriginMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={[styles.frame, styles.halo]}>
      <View style={[styles.disc, styles.origin]}>
        <Icon name="person" size={12} color="surface" />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: radii.pill, backgroundColor: colors.ripple },
  disc: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  pin: { width: 34, borderColor: colors.primary, backgroundColor: colors.surface },
  selectedPin: { width: MARKER_SIZE, borderWidth: 3, backgroundColor: colors.text },
  cluster: { width: 38, backgroundColor: colors.primary },
  origin: { width: 26, backgroundColor: colors.success },
}));
