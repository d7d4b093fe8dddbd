import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { MAX_CHROME_FONT_SCALE, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { BrandMark } from '../artwork/BrandMark';

type Props = PropsWithChildren<{ title: string; message?: string; error?: string }>;

/** The text above the keypad. `children` is the dots or the countdown; `error` replaces `message`. */
export function PinPrompt({ title, message, error, children }: Props): ReactNode {
  const isCompact = useIsCompactHeight();
  useAnnouncement(error ?? [title, message].filter(Boolean).join('. '));
  return (
    <View style={styles.prompt}>
      <View testID="chrome" style={styles.heading}>
        {!isCompact && <BrandMark size={64} color="onBrand" />}
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color="onBrand"
          isCentered
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {children}
      <AppText
        variant={error ? 'captionStrong' : 'caption'}
        color={error ? 'onBrand' : 'onBrandMuted'}
        isCentered
        style={styles.message}
      >
        {error ?? message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
    paddingBottom: spacing.sm,
  },
  heading: { alignItems: 'center', gap: spacing.sm },
  // Two lines are reserved, so that an error does not move the dots.
  message: { minHeight: 2 * typography.caption.lineHeight },
});
