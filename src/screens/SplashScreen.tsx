import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../components/artwork/BrandMark';
import { Button } from '../components/Button';
import { HeaderBackground } from '../components/overlay/HeaderBackground';
import { useEmergencyCall } from '../hooks/useEmergencyCall';
import { makeStyles, spacing } from '../theme';

/** Shown while storage opens. Discreet mode is not known yet, so the call button is neutral. */
export function SplashScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openConfirmSheet, dialImmediately } = useEmergencyCall();
  return (
    <View style={styles.screen}>
      <HeaderBackground isGradient />
      <BrandMark size={120} color="onBrand" />
      <Button
        variant="tonal"
        icon="call"
        label={t('actions.call')}
        onPress={openConfirmSheet}
        onLongPress={dialImmediately}
        style={[styles.callButton, { bottom: insets.bottom + spacing.md }]}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryDark,
  },
  callButton: { position: 'absolute', left: spacing.lg, right: spacing.lg },
}));
