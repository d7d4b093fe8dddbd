import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../components/Button';
import { DeleteAllDataDialog } from '../components/DeleteAllDataDialog';
import { EmptyState } from '../components/EmptyState';
import { StartupLayout } from '../components/startup/StartupLayout';
import { useStores } from '../hooks/useAppContext';

export function StorageErrorScreen({ status }: { status: 'keyLost' | 'unreadable' }): ReactNode {
  const { t } = useTranslation();
  const { loadRecords, session, toast } = useStores();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function retryLoad(): Promise<void> {
    await loadRecords();
    if (session.getState().storageStatus !== 'ready') toast.showToast(t('storage.retryFailed'));
  }

  const canRetry = status === 'unreadable';
  const deleteButton: ButtonProps = {
    variant: 'dangerText',
    label: t('deleteAll.action'),
    onPress: () => setIsConfirmingDeletion(true),
  };
  return (
    <StartupLayout>
      <EmptyState
        isError
        icon={canRetry ? 'file-tray-outline' : 'key-outline'}
        title={t(`storage.${status}Title`)}
        message={t(`storage.${status}Message`)}
        action={canRetry ? { label: t('actions.retry'), onPress: retryLoad } : deleteButton}
      />
      {canRetry && <Button {...deleteButton} />}
      {isConfirmingDeletion && (
        <DeleteAllDataDialog onDismiss={() => setIsConfirmingDeletion(false)} />
      )}
    </StartupLayout>
  );
}
