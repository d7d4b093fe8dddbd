import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

type Props = { icon: IconName; title: string; description: string };

/** One point of an explanation. A screen reader reads its title and description together. */
export function FactRow({ icon, title, description }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textBody">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});
