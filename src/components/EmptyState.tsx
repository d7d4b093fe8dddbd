import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSizeClasses } from '../hooks/useSizeClasses';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { StateArtwork } from './artwork/StateArtwork';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  isError?: boolean;
  /** On a short screen, gives the artwork's space to the message and its action. */
  isArtworkOptional?: boolean;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  isError,
  isArtworkOptional = isError,
}: Props): ReactNode {
  const { isShort, hasLargeText } = useSizeClasses();
  const hidesArtwork = isShort && isArtworkOptional;
  return (
    <View style={styles.container}>
      {hidesArtwork ? (
        <View style={styles.badge}>
          <IconBadge icon={icon} />
        </View>
      ) : (
        <StateArtwork icon={icon} hasCloud={isError} />
      )}
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText isCentered style={!hasLargeText && styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  badge: { alignSelf: 'center' },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 304, alignSelf: 'center' },
  action: {
    maxWidth: '100%',
    alignSelf: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
