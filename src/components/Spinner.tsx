import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColors, type ColorName } from '../theme';

type Props = Pick<ActivityIndicatorProps, 'size' | 'style'> & {
  color?: ColorName;
  /** Without it, the spinner is decorative. */
  label?: string;
};

export function Spinner({ color = 'primary', label, ...props }: Props): ReactNode {
  const hasLabel = label !== undefined;
  return (
    <ActivityIndicator
      {...props}
      color={useColors()[color]}
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      aria-label={label}
    />
  );
}
