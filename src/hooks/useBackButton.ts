import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useAppContext';

/**
 * Consumes Android's Back while `isEnabled`. The subscription survives re-renders, so a covered
 * component never moves ahead of the overlay that covers it.
 */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handleBack()) : undefined),
    [backButton, isEnabled],
  );
}
