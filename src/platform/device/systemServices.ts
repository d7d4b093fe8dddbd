import { addEventListener, configure } from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, BackHandler, Dimensions, Platform, type AppStateStatus } from 'react-native';

import type {
  BackButtonService,
  DisplayService,
  LifecycleService,
  LifecycleState,
  LinkingService,
  NetworkService,
  ScreenProtectionService,
} from '../services';

const MAX_BLUR_INTENSITY = 1;

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: LifecycleService = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
  moveToBackground: () => BackHandler.exitApp(),
};

export const backButton: BackButtonService = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const display: DisplayService = {
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export const linking: LinkingService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};

export function createNetworkService(): NetworkService {
  // On iOS, netinfo's reachability check would poll a Google host.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}

// On iOS, capture blocking would black out the emergency button during screen mirroring.
export const screenProtection: ScreenProtectionService =
  Platform.OS === 'ios'
    ? {
        enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      }
    : {
        enable: () => ScreenCapture.preventScreenCaptureAsync(),
        disable: () => ScreenCapture.allowScreenCaptureAsync(),
      };
