import { createPendingPromise } from '../../dev/fakes/pendingPromise';
import {
  SAMPLE_ALERT_EVENTS,
  SAMPLE_CONTACTS,
  SAMPLE_LANDLINE_CONTACT,
} from '../../dev/samples/contacts';
import { MAX_ALERT_EVENT_COUNT, upsertAlertEvent } from '../../src/domain/alertEvent';
import { createAlertSender } from '../support/createAlertSender';

test.each([
  ['sent', 'sent'],
  ['cancelled', 'cancelled'],
  ['unknown', 'composed'],
  ['rejects', 'failed'],
  ['missing', 'failed'],
] as const)('stores the composer outcome %s as %s', async (smsOutcome, expectedStatus) => {
  const { startSend, getEvents } = await createAlertSender({ smsOutcome });

  await startSend();

  expect(getEvents().map(({ status }) => status)).toEqual([expectedStatus]);
});

test('stores the time, the recipients and the position', async () => {
  const { startSend, getEvents } = await createAlertSender();

  await startSend();

  expect(getEvents()[0]).toMatchObject({
    createdAt: '2027-01-13T14:41:00.000Z',
    contactIds: SAMPLE_CONTACTS.map(({ id }) => id),
    includedLocation: true,
    lat: 4.59808,
    lon: -74.07604,
  });
});

test('addresses the mobile numbers before a landline', async () => {
  const { device, startSend } = await createAlertSender();
  const mobileContact = SAMPLE_CONTACTS[0]!;

  await startSend([SAMPLE_LANDLINE_CONTACT, mobileContact]);

  expect(device.getState().composedMessages[0]?.phones).toEqual([
    mobileContact.phone,
    SAMPLE_LANDLINE_CONTACT.phone,
  ]);
});

test('two simultaneous sends open one composer', async () => {
  const { startSend, getMessages } = await createAlertSender();

  await Promise.all([startSend(), startSend()]);

  expect(getMessages()).toHaveLength(1);
});

test('stores the event as composed before the composer opens', async () => {
  const { services, startSend, getEvents } = await createAlertSender();
  let statusAtOpening;
  services.sms.openComposer = async () => {
    statusAtOpening = getEvents()[0]?.status;
    return 'sent';
  };

  await startSend();

  expect(statusAtOpening).toBe('composed');
});

test('opens the composer at once when the write fails', async () => {
  const { startSend, getMessages } = await createAlertSender({ storageFault: 'writeFails' });

  await startSend();

  expect(getMessages()).toHaveLength(1);
});

test('opens the composer after 500 ms when the write never settles', async () => {
  const { services, startSend, getMessages } = await createAlertSender();
  services.keyValueStorage.setItem = createPendingPromise;

  await startSend();
  await jest.advanceTimersByTimeAsync(500);

  expect(getMessages()).toHaveLength(1);
});

test('allows another send when the composer never reports an outcome', async () => {
  const { startSend, getMessages } = await createAlertSender({ smsOutcome: 'hangs' });
  await startSend();
  await jest.advanceTimersByTimeAsync(2000);

  await startSend();

  expect(getMessages()).toHaveLength(2);
});

test('reports composed while the composer is open, then its outcome', async () => {
  const { services, startSend, reports } = await createAlertSender();
  services.sms.openComposer = () => new Promise((resolve) => setTimeout(resolve, 30_000, 'sent'));

  await startSend();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(reports.map(({ status }) => status)).toEqual(['composed', 'sent']);
});

test('a send that is cancelled during the location wait stores no event', async () => {
  const { sender, startSend, getEvents } = await createAlertSender({ currentFix: 'hangs' });
  await startSend();

  sender.cancelSend();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getEvents()).toEqual([]);
});

test('a send that is cancelled during the write opens no composer', async () => {
  const { services, sender, startSend, getMessages } = await createAlertSender();
  services.keyValueStorage.setItem = createPendingPromise;
  await startSend();

  sender.cancelSend();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getMessages()).toEqual([]);
});

test('a full history drops its oldest event', () => {
  const createEvent = (id: string) => ({ ...SAMPLE_ALERT_EVENTS[0]!, id });
  const events = Array.from({ length: MAX_ALERT_EVENT_COUNT }, (_, index) =>
    createEvent(String(index)),
  );
  const newEvent = createEvent('new');

  expect(upsertAlertEvent(events, newEvent)).toEqual([newEvent, ...events.slice(0, -1)]);
});
