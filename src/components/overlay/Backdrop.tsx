import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useColors } from '../../theme';

/** Hidden from screen readers, because every sheet and dialog has its own closing button. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().backdrop }]}
    />
  );
}
