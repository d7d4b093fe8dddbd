import type { ComponentType, PropsWithChildren } from 'react';
import type { HostInstance } from 'react-native';

import type { DirectoryService } from '../api/directoryService';
import type { GeoService } from '../api/geoService';
import type { Directory } from '../domain/directory';
import type { ContactPickerService } from './contactPickerService';
import type { LocationService } from './locationService';
import type { MapViews } from './mapViews';
import type { SmsService } from './smsService';
import type { StorageServices } from './storageServices';

type Unsubscribe = () => void;

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Does nothing on iOS, where an app cannot background itself. */
  moveToBackground(): void;
}

export interface BackButtonService {
  /** The newest listener consumes Android's Back, ahead of the navigator. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface DisplayService {
  getFontScale(): number;
  /** Calls `listener` whenever the font scale may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface LinkingService {
  /** Rejects when no app handles `url`, and on iOS when the call prompt is cancelled. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state, then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ScreenProtectionService {
  /** Hides the app's content in the app switcher. */
  enable(): Promise<void>;
  disable(): Promise<void>;
}

/** Everything that the app needs from the device and the server. Each entry point supplies it. */
export interface Services extends StorageServices {
  backButton: BackButtonService;
  contactPicker: ContactPickerService;
  directory: DirectoryService;
  display: DisplayService;
  geo: GeoService;
  lifecycle: LifecycleService;
  linking: LinkingService;
  location: LocationService;
  network: NetworkService;
  screenProtection: ScreenProtectionService;
  sms: SmsService;
  /** Null on Android without a Maps key, where mounting a map crashes the process. */
  mapViews: MapViews | null;
  appVersion: string;
  operatingSystem: 'android' | 'ios';
  deviceLanguageCode: string | null;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  hideSplashScreen(): void;
  moveScreenReaderFocus(element: HostInstance): void;
  playHapticImpact(): void;
  /** Evaluates assets/directory.json on first call. A test validates it, so the phone does not. */
  readBundledDirectory(): Directory;
}
