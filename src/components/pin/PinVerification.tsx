import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countAttemptsUntilLockout } from '../../domain/lockout';
import { useSettings } from '../../hooks/useAppContext';
import { usePinActions } from '../../hooks/usePinActions';
import { useRemainingLockoutMs } from '../../hooks/useRemainingLockout';
import { PinEntry, type PinEntrySlots } from './PinEntry';

type Props = PinEntrySlots & { title: string; message?: string; onVerified(): void };

/** Asks for the current PIN. Unlocking, changing and removing it share this one lockout. */
export function PinVerification({ title, message, onVerified, ...slots }: Props): ReactNode {
  const { t } = useTranslation('lock');
  const { verifyPin } = usePinActions();
  const { failedAttempts, lockUntil } = useSettings((settings) => settings);
  const remainingLockoutMs = useRemainingLockoutMs();
  const isLockedOut = remainingLockoutMs > 0;
  // The countdown reports the attempt that starts a lockout.
  const showsAttemptCount = failedAttempts > 0 && lockUntil === null;
  const attemptCount = countAttemptsUntilLockout(failedAttempts);

  async function submitPin(pin: string): Promise<void> {
    if (await verifyPin(pin)) onVerified();
  }

  return (
    <PinEntry
      {...slots}
      title={isLockedOut ? t('lockout.title') : title}
      message={isLockedOut ? t('lockout.message') : message}
      error={showsAttemptCount ? t('wrongPin', { count: attemptCount }) : undefined}
      remainingLockoutMs={remainingLockoutMs}
      onSubmit={submitPin}
    />
  );
}
