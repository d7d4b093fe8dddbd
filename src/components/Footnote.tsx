import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { CaptionIcon } from './CaptionIcon';
import type { IconName } from './Icon';

type Props = PropsWithChildren<{ icon: IconName; color?: ColorName }>;

/** A caption with an icon beside its first line. */
export function Footnote({ icon, color = 'textMuted', children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <CaptionIcon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
