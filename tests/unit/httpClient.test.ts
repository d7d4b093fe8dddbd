import type { IncomingHttpHeaders } from 'node:http';

import { createHttpClient } from '../../src/api/httpClient';
import { runWithLocalServer } from '../support/localServer';

async function captureHeaders() {
  let headers: IncomingHttpHeaders = {};
  await runWithLocalServer(
    (request, response) => {
      headers = request.headers;
      response.end();
    },
    (baseUrl) => createHttpClient({ baseUrl }).get('/geocode'),
  );
  return headers;
}

afterEach(() => jest.useRealTimers());

test('asks the system not to cache a request', async () => {
  expect((await captureHeaders())['cache-control']).toBe('no-store');
});

test('sends no header that could hold an identifier', async () => {
  expect(Object.keys(await captureHeaders()).sort()).toEqual([
    'accept',
    'accept-encoding',
    'cache-control',
    'connection',
    'host',
    'user-agent',
  ]);
});

test.each([
  [9_999, 'pending'],
  [10_000, null],
])('after %d ms without a response, the result is %s', async (elapsedMs, expected) => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });

  const result = await runWithLocalServer(
    () => undefined,
    async (baseUrl) => {
      const response = createHttpClient({ baseUrl }).get('/geocode');
      await jest.advanceTimersByTimeAsync(elapsedMs);
      return Promise.race([response, 'pending']);
    },
  );

  expect(result).toBe(expected);
});
