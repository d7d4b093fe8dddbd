import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, useColors, type ColorName, type TextVariant } from '../theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  caption: 'textMuted',
};

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'text'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
