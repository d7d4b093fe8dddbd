import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useBackButton } from '../../hooks/useBackButton';
import { useContacts } from '../../hooks/useContacts';
import { AlertFlowView } from './AlertFlowView';

/** The alert without a PIN. It needs at least one contact, and no navigator. */
export function LockScreenAlert({ onClose }: { onClose(): void }): ReactNode {
  const contacts = useContacts();
  useBackButton(onClose);
  return (
    <>
      {/* The lock's light status bar suits its gradient, which this screen replaces. */}
      <StatusBar style="auto" />
      <AlertFlowView isOnLockScreen contacts={contacts} onBack={onClose} />
    </>
  );
}
