import type { BackButtonService, LifecycleState, Services } from '../../src/platform/services';
import type { FakeDevice } from './fakeDevice';

type SystemState = {
  operatingSystem: Services['operatingSystem'];
  deviceLanguageCode: string;
  fontScale: number;
  lifecycleState: LifecycleState;
  isConnected: boolean;
  canOpenUrls: boolean;
  openedUrls: string[];
  systemSettingsOpenCount: number;
  hapticImpactCount: number;
  isScreenProtected: boolean;
  bundledDirectoryReadAtMs: number | null;
};

export const INITIAL_SYSTEM_STATE: SystemState = {
  operatingSystem: 'android',
  deviceLanguageCode: 'es',
  fontScale: 1,
  lifecycleState: 'active',
  isConnected: true,
  canOpenUrls: true,
  openedUrls: [],
  systemSettingsOpenCount: 0,
  hapticImpactCount: 0,
  isScreenProtected: false,
  bundledDirectoryReadAtMs: null,
};

export type FakeBackButton = BackButtonService & {
  /** Returns false when no listener consumed the press, which then belongs to the navigator. */
  pressBack(): boolean;
};

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressBack() {
      const newestListener = [...listeners].at(-1);
      newestListener?.();
      return newestListener !== undefined;
    },
  };
}

type SystemServices = Pick<
  Services,
  'display' | 'lifecycle' | 'linking' | 'network' | 'screenProtection' | 'playHapticImpact'
>;

export function createFakeSystemServices(device: FakeDevice): SystemServices {
  return {
    display: { getFontScale: () => device.getState().fontScale, subscribe: device.subscribe },
    lifecycle: {
      getState: () => device.getState().lifecycleState,
      subscribe: (listener) =>
        device.subscribe(({ lifecycleState }, previous) => {
          if (lifecycleState !== previous.lifecycleState) listener(lifecycleState);
        }),
      moveToBackground() {
        if (device.getState().operatingSystem === 'ios') return;
        device.setState({ lifecycleState: 'background' });
      },
    },
    linking: {
      async openUrl(url) {
        if (!device.getState().canOpenUrls) throw new Error('canOpenUrls is false');
        device.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
      },
      async openSystemSettings() {
        device.setState((state) => ({
          systemSettingsOpenCount: state.systemSettingsOpenCount + 1,
        }));
      },
    },
    network: {
      subscribe(listener) {
        listener(device.getState().isConnected);
        return device.subscribe(({ isConnected }, previous) => {
          if (isConnected !== previous.isConnected) listener(isConnected);
        });
      },
    },
    screenProtection: {
      enable: async () => device.setState({ isScreenProtected: true }),
      disable: async () => device.setState({ isScreenProtected: false }),
    },
    playHapticImpact: () =>
      device.setState((state) => ({ hapticImpactCount: state.hapticImpactCount + 1 })),
  };
}
