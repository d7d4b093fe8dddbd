import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing, toneColors, useFillStyles, type Tone } from '../theme';
import { AppText } from './AppText';
import { CaptionIcon } from './CaptionIcon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** For a notice that appears in response to an action. */
  isAnnounced?: boolean;
};

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'warning-outline',
};

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  action,
  isAnnounced = false,
}: Props): ReactNode {
  const { foreground, container } = toneColors[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.notice, useFillStyles()[container]]}>
      <CaptionIcon name={icon} size={20} color={foreground} />
      <View style={styles.text}>
        {title && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color="text">
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText variant="captionStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
