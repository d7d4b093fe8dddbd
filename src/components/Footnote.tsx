import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { spacing, typography, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = PropsWithChildren<{ icon: IconName; color?: ColorName }>;

/** A caption with an icon beside its first line. */
export function Footnote({ icon, color = 'textMuted', children }: Props): ReactNode {
  const lineHeight = typography.caption.lineHeight * useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { minHeight: lineHeight }]}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
