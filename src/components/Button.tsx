import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, sizes, spacing, useFillStyles, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type VariantColors = { content: ColorName; fill?: ColorName; hasBorder?: boolean };

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outlined: { content: 'primary', fill: 'surface', hasBorder: true },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  text: { content: 'primary' },
  danger: { content: 'onBrand', fill: 'emergency' },
  dangerText: { content: 'danger' },
} satisfies Record<string, VariantColors>;

const DISABLED_COLORS: VariantColors = { content: 'textMuted', fill: 'neutralContainer' };

const BORDER_WIDTH = 1.5;

export type ButtonProps = {
  label: string;
  onPress(): void;
  onLongPress?(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  onLongPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const fillStyles = useFillStyles();
  const { content, fill, hasBorder }: VariantColors = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onLongPress}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      style={[buttonStyles.shape, fill && fillStyles[fill], hasBorder && styles.border, style]}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered style={buttonStyles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Also for a card's call to action, which looks like a button but is no control of its own. */
export const buttonStyles = StyleSheet.create({
  shape: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  label: { flexShrink: 1 },
});

const useStyles = makeStyles((colors) => ({
  border: {
    paddingVertical: spacing.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
  },
}));
