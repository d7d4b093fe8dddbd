import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { StateArtwork } from './artwork/StateArtwork';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  isError?: boolean;
};

export function EmptyState({ icon, title, message, action, isError }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <StateArtwork icon={icon} hasCloud={isError} />
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  title: { marginTop: spacing.xs },
  action: {
    maxWidth: '100%',
    alignSelf: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
