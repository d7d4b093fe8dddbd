import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment } from '../../domain/assessment';
import { formatDate } from '../../domain/bogotaTime';
import { useStores } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { DeleteDialog } from '../overlay/DeleteDialog';

type Props = { assessment: Assessment; onDismiss(): void };

export function DeleteAssessmentDialog({ assessment, onDismiss }: Props): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const { assessments, toast } = useStores();
  const date = formatDate(assessment.createdAt, useLanguage());

  async function confirmDeletion(): Promise<void> {
    onDismiss();
    const isDeleted = await assessments.deleteAssessment(assessment.id);
    toast.showToast(t(isDeleted ? 'deletion.done' : 'common:storage.deleteFailed'));
  }

  return (
    <DeleteDialog
      title={t('deletion.title')}
      message={t('deletion.message', { date })}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
