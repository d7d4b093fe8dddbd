import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { typography } from '../theme';
import { Icon } from './Icon';

/** An icon centred on the first line of the caption beside it, at any text size. */
export function CaptionIcon(props: ComponentProps<typeof Icon>): ReactNode {
  const lineHeight = typography.caption.lineHeight * useFontScale();
  return (
    <View style={[styles.line, { minHeight: lineHeight }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'flex-start', justifyContent: 'center' } });
