import { StatusBar } from 'expo-status-bar';
import { memo, type PropsWithChildren, type ReactNode } from 'react';

import { CallSheet } from './components/call/CallSheet';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OpaqueCover, QuickExitCover } from './components/overlay/BlankCover';
import { Layer } from './components/overlay/Layer';
import { ModalHost } from './components/overlay/ModalHost';
import { QuickExitButton } from './components/overlay/QuickExitButton';
import { Toast } from './components/overlay/Toast';
import { useSession, useSettings } from './hooks/useAppContext';
import { usePreviousFrameValue } from './hooks/usePreviousFrameValue';
import { StackNavigator } from './navigation/StackNavigator';
import { LockScreen } from './screens/LockScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { SplashScreen } from './screens/SplashScreen';
import { StorageErrorScreen } from './screens/StorageErrorScreen';
import { UnexpectedErrorScreen } from './screens/UnexpectedErrorScreen';

function ScreenHost({ children }: PropsWithChildren): ReactNode {
  return (
    <ErrorBoundary renderFallback={(onRetry) => <UnexpectedErrorScreen onRetry={onRetry} />}>
      <ModalHost>{children}</ModalHost>
    </ErrorBoundary>
  );
}

const MainContent = memo(function MainContent(): ReactNode {
  const storageStatus = useSession((session) => session.storageStatus);
  const onboardingDone = useSettings((settings) => settings.onboardingDone);
  if (storageStatus === 'loading') return <SplashScreen />;
  if (storageStatus !== 'ready') return <StorageErrorScreen status={storageStatus} />;
  return onboardingDone ? <StackNavigator /> : <OnboardingScreen />;
});

/** From back to front: the screens, the lock, the call sheet, Quick Exit, the blank covers. */
export function AppLayers(): ReactNode {
  const { lifecycleState, isLocked, isExited } = useSession((session) => session);
  const isActive = lifecycleState === 'active';
  // Quick Exit draws a cover first, because unmounting the screens takes longer than a frame.
  const isUnmounted = (usePreviousFrameValue(isExited) || !isActive) && isExited;

  return (
    <>
      <StatusBar style="auto" />
      {/* Unmounting the screens discards the navigation stack and everything unsaved. */}
      {isUnmounted ? (
        <QuickExitCover />
      ) : (
        <Layer isCovered={!isActive}>
          <ModalHost>
            <Layer isCovered={isLocked}>
              <ScreenHost>
                <MainContent />
              </ScreenHost>
              <Toast />
            </Layer>
            {isLocked && (
              <Layer isCovered={false}>
                <ScreenHost>
                  <LockScreen />
                </ScreenHost>
              </Layer>
            )}
            <CallSheet />
          </ModalHost>
          <QuickExitButton />
        </Layer>
      )}
      {!isUnmounted && (isExited || !isActive) && <OpaqueCover />}
    </>
  );
}
