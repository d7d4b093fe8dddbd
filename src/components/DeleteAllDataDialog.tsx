import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../hooks/useAppContext';
import { DeleteDialog } from './overlay/DeleteDialog';

export function DeleteAllDataDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData, toast } = useStores();

  async function confirmDeletion(): Promise<void> {
    onDismiss();
    if (!(await deleteAllData())) toast.showToast(t('storage.deleteFailed'));
  }

  return (
    <DeleteDialog
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      confirmLabel={t('deleteAll.confirm')}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
