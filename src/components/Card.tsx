import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  /** A pressable card holds no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({
  children,
  onPress,
  accessibilityLabel,
  accessibilityHint,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

/** The vertical bar at the start of a list card's row. */
export function AccentBar(): ReactNode {
  return <View style={useStyles().accentBar} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  accentBar: {
    width: spacing.xs,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
