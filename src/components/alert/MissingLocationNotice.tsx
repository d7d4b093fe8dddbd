import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertFlow } from '../../hooks/useAlertFlow';
import { useServices } from '../../hooks/useAppContext';
import { Notice } from '../Notice';
import { LocationPermissionNotice } from './LocationPermissionNotice';

/** Says why the message has no location, with the action that may add one. */
export function MissingLocationNotice({ flow }: { flow: AlertFlow }): ReactNode {
  const { t } = useTranslation(['alert', 'common']);
  const services = useServices();
  const { location, isLocating, unavailableReason: reason, refreshLocation } = flow;

  if (location !== null || (isLocating && reason === null)) return null;
  if (reason === 'permissionMissing' || reason === 'permissionBlocked') {
    return (
      <LocationPermissionNotice
        isBlocked={reason === 'permissionBlocked'}
        onRequest={() =>
          services.location.requestPermission().then(refreshLocation, refreshLocation)
        }
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      message={t(`location.${reason ?? 'noFix'}`)}
      action={{ label: t('common:actions.retry'), onPress: refreshLocation }}
    />
  );
}
