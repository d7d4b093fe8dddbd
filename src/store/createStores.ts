import type { StoreApi } from 'zustand/vanilla';

import { hasPin } from '../domain/settings';
import type { Services } from '../platform/services';
import { createEncryptedStorage, type StorageStatus } from '../storage/encryptedStorage';
import { createAlertEventsStore, type AlertEventsStore } from './alertEventsStore';
import { createAssessmentDraftStore, type AssessmentDraftStore } from './assessmentDraftStore';
import { createAssessmentsStore, type AssessmentsStore } from './assessmentsStore';
import { createCallStore, type CallStore } from './callStore';
import { createContactsStore, type ContactsStore } from './contactsStore';
import { createDirectoryStore, type DirectoryStore } from './directoryStore';
import { createGeoStore, type GeoStore } from './geoStore';
import { createSafetyPlanStore, type SafetyPlanStore } from './safetyPlanStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createToastStore, type ToastStore } from './toastStore';

export type Stores = {
  settings: SettingsStore;
  contacts: ContactsStore;
  alertEvents: AlertEventsStore;
  assessments: AssessmentsStore;
  assessmentDraft: AssessmentDraftStore;
  safetyPlan: SafetyPlanStore;
  directory: DirectoryStore;
  geo: GeoStore;
  session: SessionStore;
  call: CallStore;
  toast: ToastStore;
  /** Opens the storage and loads what Home needs. Also retries after `unreadable`. */
  loadRecords(): Promise<void>;
  /** Loads the other records and the directory. */
  loadDeferredData(): Promise<void>;
  /** Resolves to whether the deletion finished. */
  deleteAllData(): Promise<boolean>;
  /** Drops what the stores hold for the screens that a Quick Exit has closed. */
  clearTransientState(): void;
};

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

export function createStores(services: Services): Stores {
  const storage = createEncryptedStorage(services);
  const settings = createSettingsStore(storage);
  const session = createSessionStore(settings, services.lifecycle.getState());
  const dependencies = { services, storage, settings };

  const contacts = createContactsStore(dependencies);
  // Home needs none of these, so they load after it shows.
  const deferredRecords = {
    alertEvents: createAlertEventsStore(dependencies),
    assessments: createAssessmentsStore(dependencies),
    assessmentDraft: createAssessmentDraftStore(dependencies),
    safetyPlan: createSafetyPlanStore(dependencies),
  };
  const directory = createDirectoryStore(dependencies);
  const geo = createGeoStore(dependencies);
  const call = createCallStore(services.linking);
  const toast = createToastStore();

  // The call sheet is drawn above the lock.
  session.subscribe(({ isLocked }, previous) => {
    if (isLocked && !previous.isLocked) call.hidePrivateNumber();
  });

  async function openStorage(): Promise<StorageStatus> {
    const status = await storage.open();
    if (status !== 'ready') return status;
    await Promise.all([settings.load(), contacts.load()]);
    // Unreadable settings may hold a PIN, so nothing else may open.
    return settings.getState().status === 'ready' ? 'ready' : 'unreadable';
  }

  async function loadRecords(): Promise<void> {
    const storageStatus = await openStorage();
    session.setState({ storageStatus, isLocked: hasPin(settings.getState().data) });
  }

  async function loadDeferredData(): Promise<void> {
    await Promise.all([
      directory.loadDirectory(),
      ...Object.values(deferredRecords).map((store) => store.load()),
    ]);
  }

  async function deleteAllData(): Promise<boolean> {
    session.setState({ storageStatus: 'loading' });
    for (const store of [settings, contacts, directory, ...Object.values(deferredRecords)]) {
      resetStore<unknown>(store);
    }
    geo.clearGeoData();
    const isDeleted = await storage.deleteAll().then(
      () => true,
      () => false,
    );
    await loadRecords();
    return isDeleted;
  }

  function clearTransientState(): void {
    call.closeSheet();
    toast.hideToast();
    geo.clearGeoData();
  }

  return {
    ...deferredRecords,
    settings,
    contacts,
    directory,
    geo,
    session,
    call,
    toast,
    loadRecords,
    loadDeferredData,
    deleteAllData,
    clearTransientState,
  };
}
