import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertTitle } from '../../hooks/useAlertTitle';
import { useBackButton } from '../../hooks/useBackButton';
import { useContacts } from '../../hooks/useContacts';
import { EmergencyCallButton } from '../call/EmergencyCallButton';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { AlertFlowView } from './AlertFlowView';

/** The alert without a PIN. It renders outside any navigator. */
export function LockScreenAlert({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('alert');
  const title = useAlertTitle();
  const contacts = useContacts();
  useBackButton(onClose);

  return (
    <>
      {/* The lock's light status bar suits its gradient, which this screen replaces. */}
      <StatusBar style="auto" />
      {contacts.length > 0 ? (
        <AlertFlowView isOnLockScreen contacts={contacts} onBack={onClose} />
      ) : (
        <Screen title={title} onBack={onClose} footer={<EmergencyCallButton />}>
          <EmptyState
            icon="people-outline"
            title={t('empty.lockedTitle')}
            message={t('empty.lockedMessage')}
          />
        </Screen>
      )}
    </>
  );
}
