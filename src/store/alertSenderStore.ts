import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertEvent, AlertStatus } from '../domain/alertEvent';
import { getAlertLocation, type AlertLocation } from '../domain/alertLocation';
import type { Contact } from '../domain/contact';
import { sortMobilesFirst } from '../domain/contactPhone';
import { resolveWithTimeout } from '../domain/resolveWithTimeout';
import type { Services } from '../platform/services';
import type { AlertEventsStore } from './alertEventsStore';
import type { AlertLocationStore } from './alertLocationStore';

const STORAGE_TIMEOUT_MS = 500;
/** Sends are ignored for this long while the composer opens. It may never report an outcome. */
const COMPOSER_OPENING_TIMEOUT_MS = 2000;

export type AlertReport = { status: AlertStatus; message: string };

type AlertRequest = {
  recipients: Contact[];
  /** Called after the wait for a fix, so the time and the location are current. */
  buildMessage(location: AlertLocation | null, nowMs: number): string;
  /** Called with `composed` while the composer stays open, and with its outcome when it closes. */
  onReport(report: AlertReport): void;
};

export type AlertSenderState = {
  phase: 'idle' | 'waitingForLocation' | 'openingComposer';
  hasStorageFailed: boolean;
};

type AlertSenderStore = StoreApi<AlertSenderState> & {
  /** Does nothing unless `phase` is `idle`. */
  sendAlert(request: AlertRequest): Promise<void>;
  skipLocationWait(): void;
  /** Keeps the pending send, if any, from opening the composer. */
  cancelSend(): void;
};

type Dependencies = {
  services: Pick<Services, 'sms' | 'crypto'>;
  alertEvents: Pick<AlertEventsStore, 'saveAlertEvent'>;
  locationStore: AlertLocationStore;
};

export function createAlertSenderStore({
  services,
  alertEvents,
  locationStore,
}: Dependencies): AlertSenderStore {
  const store = createStore<AlertSenderState>(() => ({ phase: 'idle', hasStorageFailed: false }));
  let endLocationWait: (() => void) | undefined;
  let isCancelled = false;

  function waitForLocation(): Promise<void> {
    return new Promise((resolve) => {
      endLocationWait = resolve;
      void locationStore.refreshStaleLocation().then(resolve);
    });
  }

  async function saveEvent(event: AlertEvent): Promise<void> {
    store.setState({ hasStorageFailed: !(await alertEvents.saveAlertEvent(event)) });
  }

  async function openComposer(recipients: Contact[], message: string): Promise<AlertStatus> {
    const phones = sortMobilesFirst(recipients.map(({ phone }) => phone));
    try {
      const outcome = await services.sms.openComposer(phones, message);
      return outcome === 'unknown' ? 'composed' : outcome;
    } catch {
      return 'failed';
    }
  }

  async function composeAlert({ recipients, buildMessage, onReport }: AlertRequest): Promise<void> {
    const nowMs = Date.now();
    const location = getAlertLocation(locationStore.getState().fix, nowMs);
    const message = buildMessage(location, nowMs);
    const event: AlertEvent = {
      id: services.crypto.generateId(),
      createdAt: new Date(nowMs).toISOString(),
      contactIds: recipients.map(({ id }) => id),
      includedLocation: location !== null,
      lat: location?.lat ?? null,
      lon: location?.lon ?? null,
      status: 'composed',
    };
    // Stored first, because Android may kill the process while the composer is open.
    await resolveWithTimeout(saveEvent(event), STORAGE_TIMEOUT_MS, undefined);
    if (isCancelled) {
      void saveEvent({ ...event, status: 'cancelled' });
      return;
    }

    const finalStatus = openComposer(recipients, message).then((status) => {
      if (status !== event.status) void saveEvent({ ...event, status });
      onReport({ status, message });
      return status;
    });
    const earlyStatus = await resolveWithTimeout(finalStatus, COMPOSER_OPENING_TIMEOUT_MS, null);
    if (earlyStatus === null) onReport({ status: 'composed', message });
  }

  return {
    ...store,
    async sendAlert(request) {
      if (store.getState().phase !== 'idle') return;
      isCancelled = false;
      store.setState({ phase: 'waitingForLocation' });
      await waitForLocation();
      if (!isCancelled) {
        store.setState({ phase: 'openingComposer' });
        await composeAlert(request);
      }
      store.setState({ phase: 'idle' });
    },
    skipLocationWait: () => endLocationWait?.(),
    cancelSend() {
      isCancelled = true;
      endLocationWait?.();
    },
  };
}
