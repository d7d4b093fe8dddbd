import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { makeStyles, MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { label: string; onPress(): void; icon?: IconName; accessibilityHint?: string };

/** A translucent pill for the header of `GradientSheetLayout`. */
export function GradientHeaderButton({
  label,
  onPress,
  icon,
  accessibilityHint,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={[styles.button, styles.labelled]}
    >
      {icon && <Icon name={icon} size={18} color="onBrand" />}
      <AppText variant="control" color="onBrand" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function GradientBackButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('actions.goBack')} onPress={() => onPress()} style={styles.button}>
      <Icon name="chevron-back" color="onBrand" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.ripple,
  },
  labelled: { paddingHorizontal: spacing.lg },
}));
