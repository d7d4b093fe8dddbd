import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePinActions } from '../../hooks/usePinActions';
import { PinEntry, type PinEntrySlots } from './PinEntry';

type Props = PinEntrySlots & { title: string; onSaved(): void };

/** Asks for a new PIN twice. `onSaved` runs only after the PIN is stored. */
export function PinCreation({ title, onSaved, ...slots }: Props): ReactNode {
  const { t } = useTranslation('lock', { keyPrefix: 'create' });
  const { savePin } = usePinActions();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [failure, setFailure] = useState<'mismatch' | 'saveFailed' | null>(null);

  async function submitFirstPin(pin: string): Promise<void> {
    setFailure(null);
    setFirstPin(pin);
  }

  async function submitRepeatedPin(pin: string): Promise<void> {
    const isMatch = pin === firstPin;
    if (isMatch && (await savePin(pin))) return onSaved();
    setFailure(isMatch ? 'saveFailed' : 'mismatch');
    setFirstPin(null);
  }

  const isRepeating = firstPin !== null;
  return (
    <PinEntry
      {...slots}
      title={isRepeating ? t('confirmTitle') : title}
      message={isRepeating ? t('confirmMessage') : t('message')}
      error={failure === null ? undefined : t(failure)}
      onSubmit={isRepeating ? submitRepeatedPin : submitFirstPin}
    />
  );
}
