import { useState, type ReactNode } from 'react';

import { formatCountdown } from '../../domain/lockout';
import { appendPinDigit, MIN_PIN_LENGTH } from '../../domain/pin';
import { useSession } from '../../hooks/useAppContext';
import { AppText } from '../AppText';
import { GradientSheetLayout } from './GradientSheetLayout';
import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';
import { PinPrompt } from './PinPrompt';

/** The controls that a screen places around the keypad. */
export type PinEntrySlots = {
  headerControls?: ReactNode;
  belowKeypad?: ReactNode;
  footer: ReactNode;
};

type Props = PinEntrySlots & {
  title: string;
  message?: string;
  /** Why the last submission failed. It shows until the next digit. */
  error?: string;
  remainingLockoutMs?: number;
  onSubmit(pin: string): Promise<void>;
};

/** A whole screen that collects one PIN. Its length is unknown, so a key confirms it. */
export function PinEntry({
  title,
  message,
  error,
  remainingLockoutMs = 0,
  onSubmit,
  headerControls,
  belowKeypad,
  footer,
}: Props): ReactNode {
  const [pin, setPin] = useState('');
  const [showsResult, setShowsResult] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isLockedOut = remainingLockoutMs > 0;
  const visibleError = showsResult ? error : undefined;

  // Digits left on the screen would let whoever opens the app next confirm them.
  const isInBackground = useSession((session) => session.lifecycleState === 'background');
  if (isInBackground && pin !== '') setPin('');

  function appendDigit(digit: string): void {
    setShowsResult(false);
    setPin((current) => appendPinDigit(current, digit));
  }

  async function submitPin(): Promise<void> {
    setPin('');
    setIsSubmitting(true);
    await onSubmit(pin).finally(() => setIsSubmitting(false));
    setShowsResult(true);
  }

  return (
    <GradientSheetLayout
      headerControls={headerControls}
      footer={footer}
      hero={
        <PinPrompt title={title} message={message} error={visibleError}>
          {isLockedOut ? (
            <AppText role="timer" variant="displaySmall" color="onBrand">
              {formatCountdown(remainingLockoutMs)}
            </AppText>
          ) : (
            <PinDots digitCount={pin.length} hasError={visibleError !== undefined} />
          )}
        </PinPrompt>
      }
    >
      <PinKeypad
        isDisabled={isLockedOut}
        canConfirm={pin.length >= MIN_PIN_LENGTH && !isSubmitting && !isLockedOut}
        onDigit={appendDigit}
        onDelete={() => setPin((current) => current.slice(0, -1))}
        onConfirm={submitPin}
      />
      {belowKeypad}
    </GradientSheetLayout>
  );
}
