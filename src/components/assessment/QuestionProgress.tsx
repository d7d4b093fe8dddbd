import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { ProgressBar } from './ProgressBar';

type Props = { questionNumber: number; questionCount: number; onSaveDraft?(): void };

/** Stays on one row, so that the options do not move when the first answer adds Save draft. */
export function QuestionProgress({ questionNumber, questionCount, onSaveDraft }: Props): ReactNode {
  const { t } = useTranslation('assessment');
  return (
    <View>
      <View testID="chrome" style={styles.labels}>
        <AppText
          variant="captionStrong"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.position}
        >
          {t('question.progress', { questionNumber, questionCount })}
        </AppText>
        {onSaveDraft && (
          <Touchable aria-label={t('draft.save')} onPress={onSaveDraft} style={styles.saveButton}>
            <AppText
              variant="captionStrong"
              color="primary"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {t('draft.save')}
            </AppText>
          </Touchable>
        )}
      </View>
      <ProgressBar value={questionNumber} maxValue={questionCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  position: { flex: 1 },
  saveButton: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.tile },
});
