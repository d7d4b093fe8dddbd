import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { restoreProgress, type AssessmentDraft } from '../../domain/assessmentDraft';
import { getQuestions } from '../../domain/questions';
import { useStores } from '../../hooks/useAppContext';
import { makeStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { DeleteDialog } from '../overlay/DeleteDialog';
import { Tag } from '../Tag';
import { ProgressBar } from './ProgressBar';

export function DraftCard({ draft }: { draft: AssessmentDraft }): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { assessmentDraft, toast } = useStores();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { setting } = draft;
  const questionNumber = restoreProgress(draft).questionIndex + 1;
  const questionCount = getQuestions(setting).length;

  async function deleteDraft(): Promise<void> {
    setIsConfirmingDeletion(false);
    if (!(await assessmentDraft.erase())) toast.showToast(t('common:storage.deleteFailed'));
  }

  return (
    <Card style={styles.card}>
      <Tag icon="bookmark" label={t('draft.tag')} />
      <View style={styles.heading}>
        <AppText variant="subheading">{t(`settings.${setting}.title`)}</AppText>
        <AppText variant="caption">
          {t('question.progress', { questionNumber, questionCount })}
        </AppText>
      </View>
      <ProgressBar value={questionNumber} maxValue={questionCount} />
      <Button
        label={t('draft.resume')}
        onPress={() => navigation.navigate('Questionnaire', { setting, resumesDraft: true })}
      />
      <View style={styles.deleteButton}>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="textMuted"
          label={t('draft.deleteLabel')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </View>
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('draft.deleteTitle')}
          message={t('draft.deleteMessage')}
          onConfirm={deleteDraft}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderWidth: 1.5, borderColor: colors.primary },
  heading: { gap: spacing.xxs },
  deleteButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
