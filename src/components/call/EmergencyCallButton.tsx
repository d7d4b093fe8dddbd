import type { ReactNode } from 'react';

import { useDiscreetMode } from '../../hooks/useAppContext';
import { useEmergencyCall } from '../../hooks/useEmergencyCall';
import { Button } from '../Button';

export function EmergencyCallButton(): ReactNode {
  const { label, hint, openConfirmSheet, dialImmediately } = useEmergencyCall();
  return (
    <Button
      variant={useDiscreetMode() ? 'tonal' : 'danger'}
      icon="call"
      label={label}
      accessibilityHint={hint}
      onPress={openConfirmSheet}
      onLongPress={dialImmediately}
    />
  );
}
