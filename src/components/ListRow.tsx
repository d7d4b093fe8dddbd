import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> & {
  title: string;
  titleVariant?: TextVariant;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron. It may be a control only in a row without `onPress`. */
  trailing?: ReactNode;
  /** Shown under the description. */
  children?: ReactNode;
  onPress?(): void;
};

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  description,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  ...accessibilityProps
}: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} color="textMuted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
