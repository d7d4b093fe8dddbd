import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AlertStatus } from '../domain/alertEvent';
import { getAlertLocation, type AlertLocation } from '../domain/alertLocation';
import { buildAlertMessage } from '../domain/alertMessage';
import type { Contact } from '../domain/contact';
import type { AlertLocationState } from '../store/alertLocationStore';
import {
  createAlertSenderStore,
  type AlertReport,
  type AlertSenderState,
} from '../store/alertSenderStore';
import { useAlertLocationStore } from './useAlertLocationStore';
import { useServices, useSession, useSettings, useStores } from './useAppContext';
import { useCurrentTimeMs } from './useCurrentTime';

const PREVIEW_REFRESH_INTERVAL_MS = 5000;

export type AlertFlow = AlertSenderState &
  Omit<AlertLocationState, 'fix'> & {
    contacts: Contact[];
    /** What a send would hold right now. */
    location: AlertLocation | null;
    previewMessage: string;
    /** The outcome of the last send to all contacts. */
    report: AlertReport | null;
    /** The outcomes of separate sends since then. */
    statusByContactId: Record<string, AlertStatus>;
    sendToAll(): void;
    sendToContact(contact: Contact): void;
    skipLocationWait(): void;
    refreshLocation(): void;
  };

export function useAlertFlow(contacts: Contact[]): AlertFlow {
  const { t } = useTranslation('alert');
  const services = useServices();
  const { alertEvents } = useStores();
  const template = useSettings((settings) => settings.alertTemplate);
  const isInBackground = useSession((session) => session.lifecycleState === 'background');
  const previewTimeMs = useCurrentTimeMs(PREVIEW_REFRESH_INTERVAL_MS);

  const locationStore = useAlertLocationStore();
  const { fix, ...lookupState } = useStore(locationStore);
  const [sender] = useState(() => createAlertSenderStore({ services, alertEvents, locationStore }));
  const senderState = useStore(sender);
  const [report, setReport] = useState<AlertReport | null>(null);
  const [statusByContactId, setStatusByContactId] = useState<Record<string, AlertStatus>>({});

  // After Back, Quick Exit or a switch to another app, someone else may be holding the phone.
  useEffect(() => (isInBackground ? undefined : sender.cancelSend), [isInBackground, sender]);

  function buildMessage(location: AlertLocation | null, nowMs: number): string {
    return buildAlertMessage({ template, location, nowMs }, t);
  }

  function sendToAll(): void {
    setStatusByContactId({});
    void sender.sendAlert({ recipients: contacts, buildMessage, onReport: setReport });
  }

  function sendToContact(contact: Contact): void {
    void sender.sendAlert({
      recipients: [contact],
      buildMessage,
      onReport: ({ status }) =>
        setStatusByContactId((statuses) => ({ ...statuses, [contact.id]: status })),
    });
  }

  const previewLocation = getAlertLocation(fix, previewTimeMs);
  return {
    ...senderState,
    ...lookupState,
    contacts,
    location: previewLocation,
    previewMessage: buildMessage(previewLocation, previewTimeMs),
    report,
    statusByContactId,
    sendToAll,
    sendToContact,
    skipLocationWait: sender.skipLocationWait,
    refreshLocation: locationStore.refreshLocation,
  };
}
