import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDiscreetMode } from '../../hooks/useAppContext';
import { useEmergencyCall } from '../../hooks/useEmergencyCall';
import { gradients, makeStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function EmergencyCallCard(): ReactNode {
  const styles = useStyles();
  const isDiscreet = useDiscreetMode();
  const { label, hint, openConfirmSheet, dialImmediately } = useEmergencyCall();
  return (
    <Touchable onPress={openConfirmSheet} onLongPress={dialImmediately} style={styles.card}>
      <LinearGradient
        colors={isDiscreet ? gradients.tile : gradients.emergency}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Icon name="call" size={sizes.iconLarge} color={isDiscreet ? 'primaryDark' : 'emergency'} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color="onBrand">
          {label}
        </AppText>
        <AppText variant="caption" color="onBrand">
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  badge: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
