import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';

export function ProgressLine({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <ActivityIndicator size={sizes.iconSmall} aria-hidden />
      <AppText variant="caption" color="textBody" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1 },
});
