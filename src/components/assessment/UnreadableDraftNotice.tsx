import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/useAppContext';
import { useRecordRetry } from '../../hooks/useRecordRetry';
import { Notice } from '../Notice';

export function UnreadableDraftNotice(): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const retryLoad = useRecordRetry(useStores().assessmentDraft);
  return (
    <Notice
      tone="warning"
      message={t('draft.unreadable')}
      action={{ label: t('common:actions.retry'), onPress: retryLoad }}
    />
  );
}
