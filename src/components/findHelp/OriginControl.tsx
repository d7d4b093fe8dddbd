import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../hooks/useAppContext';
import type { OriginError } from '../../store/geoStore';
import { Notice } from '../Notice';
import { AddressForm } from './AddressForm';
import { OfflineNotice } from './OfflineNotice';
import { OriginSummary, type OriginRelation } from './OriginSummary';
import { ProgressLine } from './ProgressLine';

function OriginErrorNotice({ error }: { error: OriginError }): ReactNode {
  const { t } = useTranslation(['findHelp', 'common']);
  const { linking } = useServices();
  const message = t(`originErrors.${error}`);
  if (error === 'offline' || error === 'unavailable') return <OfflineNotice message={message} />;

  const settingsAction = {
    label: t('common:actions.openSystemSettings'),
    onPress: () => linking.openSystemSettings(),
  };
  return (
    <Notice
      isAnnounced
      tone={error === 'not_found' ? 'warning' : 'neutral'}
      message={message}
      action={error === 'permission_blocked' ? settingsAction : undefined}
    />
  );
}

/** Sets and shows the point that distances and routes start from. */
export const OriginControl = memo(function OriginControl({
  relation,
}: {
  relation: OriginRelation;
}): ReactNode {
  const { t } = useTranslation('findHelp');
  const { origin, originSource, isResolvingOrigin, originError } = useStore(useStores().geo);
  // Kept while an origin shows, so that she can correct a misread address.
  const [address, setAddress] = useState('');

  if (origin) return <OriginSummary origin={origin} relation={relation} />;
  return (
    <>
      <AddressForm address={address} onChangeAddress={setAddress} />
      {isResolvingOrigin && <ProgressLine message={t(`origin.resolving.${originSource}`)} />}
      {originError && <OriginErrorNotice error={originError} />}
    </>
  );
});
