import { useTranslation } from 'react-i18next';

import type { RecordStore } from '../store/recordStore';
import { useStores } from './useAppContext';

/** Returns a function that reloads `store`, and shows a toast if it is still unreadable. */
export function useRecordRetry<Data>(store: RecordStore<Data>): () => Promise<void> {
  const { t } = useTranslation();
  const { toast } = useStores();
  return async () => {
    await store.load();
    if (store.getState().status === 'unreadable') toast.showToast(t('storage.retryFailed'));
  };
}
