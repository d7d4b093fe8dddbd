import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useAppContext';
import { Notice } from '../Notice';

type Props = { isBlocked: boolean; onRequest(): void };

export function LocationPermissionNotice({ isBlocked, onRequest }: Props): ReactNode {
  const { t } = useTranslation(['alert', 'common']);
  const { linking } = useServices();
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      message={t('location.permissionMissing')}
      action={
        isBlocked
          ? { label: t('common:actions.openSystemSettings'), onPress: linking.openSystemSettings }
          : { label: t('location.allow'), onPress: onRequest }
      }
    />
  );
}
