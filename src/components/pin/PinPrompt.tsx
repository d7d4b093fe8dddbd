import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles, MAX_CHROME_FONT_SCALE, radii, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { BrandMark } from '../artwork/BrandMark';

type Props = PropsWithChildren<{ title: string; message?: string; error?: string }>;

/** The text above the keypad. `children` is the dots or the countdown; `error` replaces `message`. */
export function PinPrompt({ title, message, error, children }: Props): ReactNode {
  const styles = useStyles();
  const { isCompact, isShort, hasLargeText } = useSizeClasses();
  useAnnouncement(error ?? [title, message].filter(Boolean).join('. '));
  return (
    <View style={styles.prompt}>
      <View testID="chrome" style={styles.heading}>
        {!isShort && <BrandMark size={64} color="onBrand" />}
        <AppText
          role="heading"
          variant={isCompact && !hasLargeText ? 'heading' : 'title'}
          color="onBrand"
          isCentered
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {children}
      <View style={[styles.message, error !== undefined && styles.error]}>
        <AppText variant="caption" color={error ? 'warning' : 'onBrandMuted'} isCentered>
          {error ?? message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  heading: { alignItems: 'center', gap: spacing.sm },
  // Two lines are reserved, so that an error does not move the dots.
  message: {
    minHeight: 2 * (typography.caption.lineHeight + spacing.xs),
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  error: { backgroundColor: colors.warningContainer },
}));
