import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../hooks/useAppContext';
import { useRecordRetry } from '../hooks/useRecordRetry';
import type { RecordStore } from '../store/recordStore';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingIndicator } from './LoadingIndicator';
import { DeleteDialog } from './overlay/DeleteDialog';

type Props<Data> = PropsWithChildren<{ store: RecordStore<Data> }>;

/** Shows `children` once the record is loaded. An unreadable record can be retried or erased. */
export function RecordGuard<Data>({ store, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { toast } = useStores();
  const status = useStore(store, (state) => state.status);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const retryLoad = useRecordRetry(store);

  async function eraseRecord(): Promise<void> {
    setIsConfirmingErase(false);
    if (!(await store.erase())) toast.showToast(t('storage.deleteFailed'));
  }

  if (status === 'ready') return children;
  if (status === 'loading') return <LoadingIndicator />;
  return (
    <>
      <EmptyState
        isError
        icon="file-tray-outline"
        title={t('storage.recordTitle')}
        message={t('storage.unreadableMessage')}
        action={{ label: t('actions.retry'), onPress: retryLoad }}
      />
      <Button
        variant="dangerText"
        label={t('storage.eraseRecord')}
        onPress={() => setIsConfirmingErase(true)}
      />
      {isConfirmingErase && (
        <DeleteDialog
          title={t('storage.eraseRecordTitle')}
          message={t('storage.eraseRecordMessage')}
          onConfirm={eraseRecord}
          onDismiss={() => setIsConfirmingErase(false)}
        />
      )}
    </>
  );
}
