import type { i18n } from 'i18next';
import { useEffect, useLayoutEffect } from 'react';

import { useServices, useSession, useSettings, useStores } from './useAppContext';
import { useLanguage } from './useLanguage';
import { usePreviousFrameValue } from './usePreviousFrameValue';

/** Connects the stores to the device and starts loading. */
export function useAppStartup(i18n: i18n, canRender: boolean): void {
  const { lifecycle, network, screenProtection } = useServices();
  const { session, loadRecords, loadDeferredData } = useStores();
  const onboardingDone = useSettings((settings) => settings.onboardingDone);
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

  // The first screen draws before anything large is parsed, and first run makes no request.
  const isFirstScreenMounted = usePreviousFrameValue(canRender && isStorageReady);
  const isFirstScreenDrawn = usePreviousFrameValue(isFirstScreenMounted) && isStorageReady;
  useEffect(() => {
    if (isFirstScreenDrawn && onboardingDone) void loadDeferredData();
  }, [isFirstScreenDrawn, onboardingDone, loadDeferredData]);
}
