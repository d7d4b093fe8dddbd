import type { i18n } from 'i18next';
import { useEffect, useLayoutEffect } from 'react';

import { useServices, useSession, useStores } from './useAppContext';
import { useLanguage } from './useLanguage';

/** Lets the first screen, with its call button, draw before the directory is parsed. */
const DIRECTORY_LOAD_DELAY_MS = 100;

/** Connects the stores to the device and starts loading. */
export function useAppStartup(i18n: i18n): void {
  const { lifecycle, network, screenProtection } = useServices();
  const { session, directory, loadRecords } = useStores();
  const isStorageReady = useSession((state) => state.storageStatus === 'ready');
  const language = useLanguage();

  useLayoutEffect(() => {
    // If the system refuses, the opaque cover still hides the app.
    screenProtection.enable().catch(() => undefined);
    return () => void screenProtection.disable().catch(() => undefined);
  }, [screenProtection]);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    session.setLifecycleState(lifecycle.getState());
    return lifecycle.subscribe(session.setLifecycleState);
  }, [lifecycle, session]);

  useEffect(
    () => network.subscribe((isConnected) => session.setState({ isConnected })),
    [network, session],
  );

  useEffect(() => void loadRecords(), [loadRecords]);

  useEffect(() => {
    if (!isStorageReady) return;
    const timer = setTimeout(() => void directory.loadDirectory(), DIRECTORY_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [directory, isStorageReady]);
}
