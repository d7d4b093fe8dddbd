import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Origin } from '../domain/origin';
import { useSession, useStores } from './useAppContext';

export function useOrigin(): Origin | null {
  return useStore(useStores().geo, (state) => state.origin);
}

/** Updates her position, without prompting, each time that the calling screen becomes visible. */
export function useDeviceOriginRefresh(): void {
  const { geo } = useStores();
  const isVisible = useSession(
    (session) => session.lifecycleState === 'active' && !session.isLocked,
  );
  useFocusEffect(
    useCallback(() => {
      if (isVisible) void geo.refreshDeviceOrigin();
    }, [geo, isVisible]),
  );
}
