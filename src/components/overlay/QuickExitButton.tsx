import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../../hooks/useAppContext';
import { makeStyles, sizes, spacing } from '../../theme';
import { HeaderPill } from '../HeaderPill';
import { useIsHeaderGradient } from './HeaderBackground';

export function QuickExitButton(): ReactNode {
  const { t } = useTranslation();
  const { startQuickExit } = useStores().session;
  const styles = useStyles();
  const top = useSafeAreaInsets().top + (sizes.header - sizes.touchTarget) / 2;
  const isWhite = useIsHeaderGradient();
  return (
    <HeaderPill
      icon="log-out-outline"
      label={t('quickExit.label')}
      accessibilityHint={t('quickExit.hint')}
      color={isWhite ? 'primaryDark' : 'surface'}
      onPress={startQuickExit}
      style={[styles.button, isWhite && styles.white, { top }]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.quickExitWidth,
    // The border keeps the button visible on a sheet's dark backdrop.
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  white: { borderColor: colors.outlineStrong, backgroundColor: colors.onBrand },
}));
