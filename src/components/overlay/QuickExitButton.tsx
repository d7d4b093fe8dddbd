import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../../hooks/useAppContext';
import { makeStyles, MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function QuickExitButton({ isOnGradient }: { isOnGradient: boolean }): ReactNode {
  const { t } = useTranslation();
  const { startQuickExit } = useStores().session;
  const styles = useStyles();
  const top = useSafeAreaInsets().top + (sizes.header - sizes.touchTarget) / 2;
  const color = isOnGradient ? 'primaryDark' : 'surface';
  return (
    <Touchable
      testID="chrome"
      aria-label={t('quickExit.label')}
      accessibilityHint={t('quickExit.hint')}
      onPress={startQuickExit}
      style={[styles.button, isOnGradient && styles.onGradient, { top }]}
    >
      <Icon name="log-out-outline" size={20} color={color} />
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {t('quickExit.label')}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.quickExitWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    // The border keeps the button visible on a sheet's dark backdrop.
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  onGradient: { borderColor: colors.outlineStrong, backgroundColor: colors.onBrand },
}));
