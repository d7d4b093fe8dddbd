import { createFakeDevice, type DeviceState } from '../../dev/fakes/fakeDevice';
import { createFakeLocationService } from '../../dev/fakes/fakeLocationService';
import { createFakeSmsService } from '../../dev/fakes/fakeSmsService';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { buildAlertMessage } from '../../src/domain/alertMessage';
import { createI18n } from '../../src/i18n/createI18n';
import { createEncryptedStorage } from '../../src/storage/encryptedStorage';
import { createAlertEventsStore } from '../../src/store/alertEventsStore';
import { createAlertLocationStore } from '../../src/store/alertLocationStore';
import { createAlertSenderStore, type AlertReport } from '../../src/store/alertSenderStore';

const t = createI18n('en').getFixedT(null, 'alert');

/** Builds the alert's stores on a fake phone that allows location, under fake timers. */
export async function createAlertSender(deviceState: Partial<DeviceState> = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-13T14:41:00.000Z') });
  const device = createFakeDevice({ locationPermission: 'granted', ...deviceState });
  const services = {
    ...createFakeStorageServices(device),
    location: createFakeLocationService(device),
    sms: createFakeSmsService(device),
  };
  const storage = createEncryptedStorage(services);
  const alertEvents = createAlertEventsStore({ storage });
  await storage.open();
  await alertEvents.load();
  const locationStore = createAlertLocationStore(services.location);
  const sender = createAlertSenderStore({ services, alertEvents, locationStore });
  const reports: AlertReport[] = [];

  return {
    device,
    services,
    sender,
    locationStore,
    reports,
    getEvents: () => alertEvents.getState().data,
    getMessages: () => device.getState().composedMessages.map(({ message }) => message),
    /** Starts a send and flushes its promises without advancing the clock. */
    async startSend(recipients = SAMPLE_CONTACTS) {
      void sender.sendAlert({
        recipients,
        buildMessage: (location, nowMs) =>
          buildAlertMessage({ template: 'Help.', location, nowMs }, t),
        onReport: (report) => reports.push(report),
      });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
