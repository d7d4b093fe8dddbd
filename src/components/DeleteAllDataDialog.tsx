import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../hooks/useAppContext';
import { Dialog } from './overlay/Dialog';

export function DeleteAllDataDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData, toast } = useStores();

  async function confirmDeletion(): Promise<void> {
    onDismiss();
    if (!(await deleteAllData())) toast.showToast(t('storage.deleteFailed'));
  }

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      actions={[{ variant: 'danger', label: t('deleteAll.confirm'), onPress: confirmDeletion }]}
      onDismiss={onDismiss}
    />
  );
}
