import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

type Props = Pick<ComponentProps<typeof Notice>, 'message' | 'action'>;

export function OfflineNotice(props: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  return (
    <Notice
      {...props}
      isAnnounced
      tone="warning"
      icon="cloud-offline-outline"
      title={t('offlineTitle')}
    />
  );
}
