import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createDirectoryService } from '../../api/directoryService';
import { createGeoService } from '../../api/geoService';
import { createHttpClient } from '../../api/httpClient';
import type { Services } from '../services';
import { contactPicker } from './contactPickerService';
import { location } from './locationService';
import { mapViews } from './mapViews';
import { sms } from './smsService';
import { storageServices } from './storageServices';
import {
  backButton,
  createNetworkService,
  display,
  lifecycle,
  linking,
  screenProtection,
} from './systemServices';

const DEVELOPMENT_SERVER_PORT = 8000;
// The default iOS value names the app and the OS version.
const USER_AGENT = 'Mobile';

/** The `extra` object of app.config.ts. A release build always has `apiUrl`. */
type BuildSettings = { apiUrl?: string; hasAndroidMapsKey?: boolean };

/** In development, the server runs on the machine that serves the bundle. */
function getDevelopmentApiUrl(): string {
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();

  const { apiUrl, hasAndroidMapsKey }: BuildSettings = Constants.expoConfig?.extra ?? {};
  const operatingSystem = Platform.OS === 'ios' ? 'ios' : 'android';
  const httpClient = createHttpClient({
    baseUrl: apiUrl ?? getDevelopmentApiUrl(),
    headers: { 'User-Agent': USER_AGENT },
  });

  return {
    ...storageServices,
    backButton,
    contactPicker,
    directory: createDirectoryService(httpClient),
    display,
    geo: createGeoService(httpClient),
    lifecycle,
    linking,
    location,
    network: createNetworkService(),
    screenProtection,
    sms,
    mapViews: operatingSystem === 'ios' || hasAndroidMapsKey ? mapViews : null,
    appVersion: Constants.expoConfig?.version ?? '',
    operatingSystem,
    deviceLanguageCode: getLocales()[0].languageCode,
    SafeAreaProvider: ({ children }) =>
      createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, children),
    hideSplashScreen: () => SplashScreen.hide(),
    moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    playHapticImpact: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined),
    readBundledDirectory: () => require('../../../assets/directory.json'),
  };
}
