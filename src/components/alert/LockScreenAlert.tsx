import type { ReactNode } from 'react';

import { useBackButton } from '../../hooks/useBackButton';
import { useContacts } from '../../hooks/useContacts';
import { HeaderBackground } from '../overlay/HeaderBackground';
import { AlertFlowView } from './AlertFlowView';

/** The alert without a PIN. It needs at least one contact, and no navigator. */
export function LockScreenAlert({ onClose }: { onClose(): void }): ReactNode {
  const contacts = useContacts();
  useBackButton(onClose);
  return (
    <>
      <HeaderBackground isGradient={false} />
      <AlertFlowView isOnLockScreen contacts={contacts} onBack={onClose} />
    </>
  );
}
