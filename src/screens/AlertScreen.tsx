import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertFlowView } from '../components/alert/AlertFlowView';
import { EmergencyCallButton } from '../components/call/EmergencyCallButton';
import { EmptyState } from '../components/EmptyState';
import { RecordGuard } from '../components/RecordGuard';
import { Screen } from '../components/Screen';
import { useAlertTitle } from '../hooks/useAlertTitle';
import { useStores } from '../hooks/useAppContext';
import { useContacts } from '../hooks/useContacts';
import type { ScreenProps } from '../navigation/routes';

export function AlertScreen({ navigation }: ScreenProps<'Alert'>): ReactNode {
  const { t } = useTranslation('alert');
  const title = useAlertTitle();
  const stores = useStores();
  const contacts = useContacts();

  if (contacts.length > 0) {
    return <AlertFlowView contacts={contacts} isOnLockScreen={false} onBack={navigation.goBack} />;
  }
  return (
    <Screen title={title} onBack={navigation.goBack} footer={<EmergencyCallButton />}>
      <RecordGuard store={stores.contacts}>
        <EmptyState
          icon="paper-plane-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            icon: 'person-add',
            label: t('empty.action'),
            onPress: () => navigation.navigate('SupportNetwork'),
          }}
        />
      </RecordGuard>
    </Screen>
  );
}
