import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { ProgressBar } from './ProgressBar';

type Props = { questionIndex: number; questionCount: number; onSaveDraft?(): void };

export function QuestionProgress({ questionIndex, questionCount, onSaveDraft }: Props): ReactNode {
  const { t } = useTranslation('assessment');
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="captionStrong" color="textMuted" style={styles.position}>
          {t('question.progress', { number: questionIndex + 1, total: questionCount })}
        </AppText>
        {onSaveDraft && (
          <Touchable aria-label={t('draft.save')} onPress={onSaveDraft} style={styles.saveButton}>
            <AppText variant="captionStrong" color="primary">
              {t('draft.save')}
            </AppText>
          </Touchable>
        )}
      </View>
      <ProgressBar value={questionIndex + 1} maxValue={questionCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  position: { flexGrow: 1 },
  saveButton: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.tile },
});
