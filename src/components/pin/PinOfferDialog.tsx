import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPin } from '../../domain/settings';
import { useSettings } from '../../hooks/useAppContext';
import { useSaveSettingsBestEffort } from '../../hooks/useSaveSettings';
import { Dialog } from '../overlay/Dialog';

/** Rendered after a self-check is saved. Offers a PIN if none is set, until she answers once. */
export function PinOfferDialog(): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const navigation = useNavigation();
  const saveSettings = useSaveSettingsBestEffort();
  const isOfferDue = useSettings((settings) => !hasPin(settings) && !settings.pinOfferShown);
  if (!isOfferDue) return null;

  function closeOffer(): void {
    void saveSettings({ pinOfferShown: true });
  }

  function acceptOffer(): void {
    closeOffer();
    navigation.navigate('PinSetup', { intent: 'create' });
  }

  return (
    <Dialog
      icon="lock-closed-outline"
      title={t('offer.title')}
      message={t('offer.message')}
      actions={[{ label: t('offer.accept'), onPress: acceptOffer }]}
      dismissLabel={t('common:actions.notNow')}
      onDismiss={closeOffer}
    />
  );
}
