import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, toneColors, useFillStyles, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export const Tag = memo(function Tag({ label, tone = 'primary', icon }: Props): ReactNode {
  const { foreground, container } = toneColors[tone];
  return (
    <View style={[styles.tag, useFillStyles()[container]]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="tag" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

export function TagRow({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
