import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { DawnArtwork } from './DawnArtwork';

type Props = { title: string; message: string; stepIndex: number; stepCount: number };

export function OnboardingHero({ title, message, stepIndex, stepCount }: Props): ReactNode {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { isCompact, isShort } = useSizeClasses();
  const progressLabel = t('progress', { stepNumber: stepIndex + 1, stepCount });
  useAnnouncement(`${progressLabel}. ${title}`);
  return (
    <>
      <View style={[styles.text, isCompact && styles.compactText]}>
        <View accessible role="img" aria-label={progressLabel} style={styles.progress}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index > stepIndex && styles.pending]} />
          ))}
        </View>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} color="onBrand">
          {title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="onBrandMuted">
          {message}
        </AppText>
      </View>
      {!isShort && <DawnArtwork progress={stepIndex / (stepCount - 1)} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  text: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
  },
  compactText: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  progress: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  segment: {
    width: spacing.xxl,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
  pending: { opacity: 0.3 },
}));
