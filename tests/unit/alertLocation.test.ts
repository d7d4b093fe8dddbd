import { createPendingPromise } from '../../dev/fakes/pendingPromise';
import { createAlertSender } from '../support/createAlertSender';

const MAP_URL = 'https://maps.google.com/?q=4.59808,-74.07604';
const MESSAGE_WITHOUT_LINK = 'Help.\n9:41 a.m.';

test('prefers a fresh fix to the last known fix', async () => {
  const { startSend, getMessages } = await createAlertSender({ lastKnownFixAgeMs: 300_000 });

  await startSend();

  expect(getMessages()).toEqual([`Help.\n9:41 a.m. I am at ${MAP_URL}`]);
});

test.each(['getCurrentFix', 'getPermission', 'hasServicesEnabled'] as const)(
  'opens the composer after 10 s when %s never settles',
  async (methodName) => {
    const { services, startSend, getMessages } = await createAlertSender();
    services.location[methodName] = createPendingPromise;

    await startSend();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getMessages()).toEqual([MESSAGE_WITHOUT_LINK]);
  },
);

test.each([
  ['rejects', 1000],
  ['hangs', 10_000],
] as const)(
  'when the fix %s and the last known fix never settles, opens the composer after %d ms',
  async (currentFix, timeoutMs) => {
    const { startSend, getMessages } = await createAlertSender({
      currentFix,
      lastKnownFixAgeMs: 'hangs',
    });

    await startSend();
    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(getMessages()).toEqual([MESSAGE_WITHOUT_LINK]);
  },
);

test('a send waits only for what remains of the 10 s', async () => {
  const { locationStore, startSend, getMessages } = await createAlertSender({
    currentFix: 'hangs',
  });
  void locationStore.refreshLocation();
  await jest.advanceTimersByTimeAsync(7000);

  await startSend();
  await jest.advanceTimersByTimeAsync(2999);
  expect(getMessages()).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);

  expect(getMessages()).toHaveLength(1);
});

test('skipping the wait uses the last known fix at once', async () => {
  const { sender, startSend, getMessages } = await createAlertSender({
    currentFix: 'hangs',
    lastKnownFixAgeMs: 300_000,
  });
  await startSend();

  sender.skipLocationWait();
  await jest.advanceTimersByTimeAsync(0);

  expect(getMessages()).toEqual([`Help.\n9:41 a.m. 5 min ago I was at ${MAP_URL}`]);
});

test.each([
  ['14:59 old is used, with its age', 899_000, `Help.\n9:41 a.m. 14 min ago I was at ${MAP_URL}`],
  ['15:00 old is not used', 900_000, MESSAGE_WITHOUT_LINK],
])('a last known fix that is %s', async (_, lastKnownFixAgeMs, expectedMessage) => {
  const { startSend, getMessages } = await createAlertSender({
    currentFix: 'rejects',
    lastKnownFixAgeMs,
  });

  await startSend();

  expect(getMessages()).toEqual([expectedMessage]);
});

test.each([
  ['location services are off', { hasLocationServices: false }],
  ['the permission is denied', { locationPermission: 'denied' }],
  ['the permission is blocked', { locationPermission: 'blocked' }],
  ['the provider fails', { currentFix: 'rejects' }],
] as const)('opens the composer at once without a link when %s', async (_, deviceState) => {
  const { startSend, getMessages } = await createAlertSender(deviceState);

  await startSend();

  expect(getMessages()).toEqual([MESSAGE_WITHOUT_LINK]);
});

test('a later send has the current time and position', async () => {
  const { device, startSend, getMessages } = await createAlertSender();
  await startSend();
  device.setState({ position: { lat: 4.7, lon: -74.1 } });
  await jest.advanceTimersByTimeAsync(120_000);

  await startSend();

  expect(getMessages()[1]).toBe(
    'Help.\n9:43 a.m. I am at https://maps.google.com/?q=4.70000,-74.10000',
  );
});

test('a later send states the age of the earlier fix when no new fix arrives', async () => {
  const { device, startSend, getMessages } = await createAlertSender();
  await startSend();
  device.setState({ currentFix: 'rejects' });
  await jest.advanceTimersByTimeAsync(120_000);

  await startSend();

  expect(getMessages()[1]).toBe(`Help.\n9:43 a.m. 2 min ago I was at ${MAP_URL}`);
});

test('a send right after a timeout does not wait again', async () => {
  const { startSend, getMessages } = await createAlertSender({ currentFix: 'hangs' });
  await startSend();
  await jest.advanceTimersByTimeAsync(10_000);

  await startSend();

  expect(getMessages()).toHaveLength(2);
});

test('a send within a minute of a fresh fix does not wait for another', async () => {
  const { device, startSend, getMessages } = await createAlertSender();
  await startSend();
  device.setState({ currentFix: 'hangs' });
  await jest.advanceTimersByTimeAsync(50_000);

  await startSend();

  expect(getMessages()[1]).toContain(`I am at ${MAP_URL}`);
});

test('a last known fix dated in the future does not replace an earlier fix', async () => {
  const { device, startSend, getMessages } = await createAlertSender();
  await startSend();
  device.setState({ currentFix: 'rejects', lastKnownFixAgeMs: -300_000 });
  await jest.advanceTimersByTimeAsync(120_000);

  await startSend();

  expect(getMessages()[1]).toContain(`2 min ago I was at ${MAP_URL}`);
});
