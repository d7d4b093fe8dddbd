import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { makeStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Pick<ViewProps, 'onLayout'> & {
  label: string;
  onPress(): void;
  /** Makes the chip a toggle. Without it, the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  onLayout,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = isSelected && !trailingIcon ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={sizes.iconSmall} color={color} />}
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
