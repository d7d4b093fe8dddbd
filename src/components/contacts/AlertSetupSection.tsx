import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useSettings } from '../../hooks/useAppContext';
import { AlertHistoryRow } from '../alert/AlertHistoryRow';
import { LocationPermissionNotice } from '../alert/LocationPermissionNotice';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Dialog } from '../overlay/Dialog';
import { Section } from '../Section';

/** Offers the location permission after the first contact, so that no prompt delays an alert. */
export function AlertSetupSection({ hasContacts }: { hasContacts: boolean }): ReactNode {
  const { t } = useTranslation(['contacts', 'alert', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const template = useSettings((settings) => settings.alertTemplate);
  const { permission, requestPermission } = useAlertPermission();
  const [isOfferPending, setIsOfferPending] = useState(!hasContacts);
  const isBlocked = permission === 'blocked';
  const needsPermission = hasContacts && permission !== null && permission !== 'granted';

  function acceptOffer(): void {
    setIsOfferPending(false);
    void requestPermission();
  }

  return (
    <Section title={t('alertSectionTitle')}>
      {needsPermission && (
        <LocationPermissionNotice isBlocked={isBlocked} onRequest={requestPermission} />
      )}
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('alert:template.title')}
          description={template || t('alert:sms.defaultTemplate')}
          onPress={() => navigation.navigate('AlertTemplate')}
        />
        <AlertHistoryRow />
      </ListGroup>
      {needsPermission && !isBlocked && isOfferPending && isFocused && (
        <Dialog
          icon="location-outline"
          title={t('locationOffer.title')}
          message={t('locationOffer.message')}
          actions={[{ label: t('alert:location.allow'), onPress: acceptOffer }]}
          dismissLabel={t('common:actions.notNow')}
          onDismiss={() => setIsOfferPending(false)}
        />
      )}
    </Section>
  );
}
