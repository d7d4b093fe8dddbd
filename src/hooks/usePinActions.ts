import { useMemo } from 'react';

import { createPinActions, type PinActions } from '../store/pinActions';
import { useServices, useStores } from './useAppContext';

export function usePinActions(): PinActions {
  const { settings } = useStores();
  const { crypto } = useServices();
  return useMemo(() => createPinActions(settings, crypto), [settings, crypto]);
}
