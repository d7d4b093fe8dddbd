import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, useTextColorStyles, type ColorName, type TextVariant } from '../theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  caption: 'textMuted',
};

export const AppText = memo(function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const colorStyle = useTextColorStyles()[color];
  return (
    <Text {...props} style={[styles[variant], colorStyle, isCentered && styles.centered, style]} />
  );
});

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
