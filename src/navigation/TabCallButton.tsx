import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { CITY_EMERGENCY_NUMBER } from '../domain/settings';
import { useDiscreetMode } from '../hooks/useAppContext';
import { useEmergencyCall } from '../hooks/useEmergencyCall';
import { makeStyles, MAX_CHROME_FONT_SCALE, radii, spacing } from '../theme';
import { useTranslation } from 'react-i18next';

export function TabCallButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDiscreet = useDiscreetMode();
  const { emergencyNumber, label, hint, openConfirmSheet, dialImmediately } = useEmergencyCall();
  const showsNumber = !isDiscreet && emergencyNumber === CITY_EMERGENCY_NUMBER;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={openConfirmSheet}
      onLongPress={dialImmediately}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={styles.ring}>
        <View style={[styles.circle, isDiscreet && styles.discreetCircle]}>
          <Icon name="call" size={26} color={isDiscreet ? 'onPrimary' : 'onBrand'} />
        </View>
      </View>
      <AppText
        variant="tab"
        color={isDiscreet ? 'textMuted' : 'danger'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {showsNumber ? emergencyNumber : t('actions.call')}
      </AppText>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { position: 'absolute', top: 0, alignSelf: 'center', alignItems: 'center' },
  pressed: { transform: [{ scale: 0.94 }] },
  ring: {
    marginBottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
  },
  discreetCircle: { backgroundColor: colors.primary },
}));
