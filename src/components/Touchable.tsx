import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type PressableStateCallbackType,
  type ViewProps,
} from 'react-native';

import { makeStyles, useColors } from '../theme';

export type TouchableProps = Omit<PressableProps, 'children' | 'style'> &
  Pick<ViewProps, 'children' | 'style'>;

/** The base of every control: a button by default, with a pressed state clipped to its shape. */
export function Touchable({ children, style, ...props }: TouchableProps): ReactNode {
  const { ripple } = useColors();
  const styles = useStyles();

  function renderWithHighlight({ pressed }: PressableStateCallbackType): ReactNode {
    return (
      <>
        {children}
        {pressed && <View style={styles.highlight} />}
      </>
    );
  }

  return (
    <Pressable
      role="button"
      android_ripple={{ color: ripple, foreground: true }}
      {...props}
      style={[styles.control, style]}
    >
      {Platform.OS === 'android' ? children : renderWithHighlight}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  control: { overflow: 'hidden' },
  highlight: { ...StyleSheet.absoluteFill, pointerEvents: 'none', backgroundColor: colors.ripple },
}));
