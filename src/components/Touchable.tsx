import type { ComponentProps, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from '../theme';

export type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button by default, with a pressed state clipped to its shape. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const { ripple } = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={ripple}
      underlayColor={ripple}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
