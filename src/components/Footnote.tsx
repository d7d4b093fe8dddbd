import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** A muted line of advice beside an icon. */
export function Footnote({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="textMuted" />
      <AppText variant="caption" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
