import { createStore, type StoreApi } from 'zustand/vanilla';

import { shouldLockAfterBackground, type ClockReading } from '../domain/backgroundLock';
import { hasPin } from '../domain/settings';
import type { LifecycleState } from '../platform/services';
import type { StorageStatus } from '../storage/encryptedStorage';
import type { SettingsStore } from './settingsStore';

export type SessionState = {
  storageStatus: StorageStatus | 'loading';
  lifecycleState: LifecycleState;
  isConnected: boolean;
  isLocked: boolean;
  /** True from a Quick Exit until a long press on the blank screen or a return from background. */
  isExited: boolean;
};

export type SessionStore = StoreApi<SessionState> & {
  setLifecycleState(lifecycleState: LifecycleState): void;
  unlock(): void;
  startQuickExit(): void;
  /** Leads to the lock if a PIN is set. */
  endQuickExit(): void;
};

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

export function createSessionStore(
  settings: SettingsStore,
  initialLifecycleState: LifecycleState,
): SessionStore {
  const store = createStore<SessionState>(() => ({
    storageStatus: 'loading',
    lifecycleState: initialLifecycleState,
    isConnected: true,
    isLocked: false,
    isExited: false,
  }));
  // Timers stop in the background, so the duration comes from timestamps.
  let backgroundedAt: ClockReading | null = null;

  function lockIfPinSet(): void {
    if (hasPin(settings.getState().data)) store.setState({ isLocked: true });
  }

  function endQuickExit(): void {
    if (!store.getState().isExited) return;
    lockIfPinSet();
    store.setState({ isExited: false });
  }

  function setLifecycleState(lifecycleState: LifecycleState): void {
    if (lifecycleState === 'background') backgroundedAt ??= readClocks();
    if (lifecycleState === 'active' && backgroundedAt !== null) {
      if (shouldLockAfterBackground(backgroundedAt, readClocks())) lockIfPinSet();
      backgroundedAt = null;
      endQuickExit();
    }
    store.setState({ lifecycleState });
  }

  return {
    ...store,
    setLifecycleState,
    startQuickExit: () => store.setState({ isExited: true }),
    endQuickExit,
    unlock: () => store.setState({ isLocked: false }),
  };
}
