import type { RequestListener } from 'node:http';

import { buildFakeRoute } from '../../dev/fakes/fakeRoute';
import { createGeoService, type GeoService } from '../../src/api/geoService';
import { createHttpClient } from '../../src/api/httpClient';
import type { RouteRequest } from '../../src/domain/route';
import { runWithLocalServer } from '../support/localServer';

const ROUTE_REQUEST: RouteRequest = {
  from: { lat: 4.59808123, lon: -74.07604 },
  to: { lat: 4.62, lon: -74.1 },
  mode: 'transit',
  language: 'en',
};
const ROUTE = buildFakeRoute(ROUTE_REQUEST, true);
const MATCH = { lat: 4.6, lon: -74.1, label: 'Kennedy', precision: 'area' };

type ServiceCall = (service: GeoService) => Promise<unknown>;

const geocodeAddress: ServiceCall = (service) => service.geocodeAddress('kennedy');
const getRoute: ServiceCall = (service) => service.getRoute(ROUTE_REQUEST);

function callServer(call: ServiceCall, handler: RequestListener, timeoutMs?: number) {
  return runWithLocalServer(handler, (baseUrl) =>
    call(createGeoService(createHttpClient({ baseUrl, timeoutMs }))),
  );
}

function respondWith(status: number, body: unknown): RequestListener {
  return (_, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

async function captureRequest(call: ServiceCall) {
  let requestUrl = '';
  await callServer(call, (request, response) => {
    requestUrl = request.url!;
    response.end();
  });
  const { pathname, searchParams } = new URL(requestUrl, 'http://localhost');
  return { pathname, query: Object.fromEntries(searchParams) };
}

test('sends the typed address as the only parameter', async () => {
  const address = 'cra 24 # 18-90 sur & Nariño+1';
  expect(await captureRequest((service) => service.geocodeAddress(address))).toEqual({
    pathname: '/geocode',
    query: { q: address },
  });
});

test('sends only the endpoints, the mode and the language of a route', async () => {
  expect(await captureRequest(getRoute)).toEqual({
    pathname: '/route',
    query: { from: '4.59808,-74.07604', to: '4.62000,-74.10000', mode: 'transit', language: 'en' },
  });
});

test('returns an address with its alternatives', async () => {
  const value = { ...MATCH, alternatives: [{ ...MATCH, label: 'Kennedy Central' }] };
  expect(await callServer(geocodeAddress, respondWith(200, value))).toEqual({ isOk: true, value });
});

test('returns a route with its steps', async () => {
  expect(await callServer(getRoute, respondWith(200, ROUTE))).toEqual({ isOk: true, value: ROUTE });
});

test.each([
  ['an unknown address', 'not_found', 404, { code: 'not_found' }],
  ['missing geodata', 'unavailable', 503, { code: 'geodata_unavailable' }],
  ['a rate limit', 'unavailable', 429, { code: 'throttled' }],
  ["a captive portal's 404", 'unavailable', 404, '<html></html>'],
  ["a captive portal's page", 'unavailable', 200, '<html></html>'],
  ['an out-of-range latitude', 'unavailable', 200, { ...MATCH, lat: 100 }],
])('geocoding reports %s as %s', async (_, error, status, body) => {
  expect(await callServer(geocodeAddress, respondWith(status, body))).toEqual({
    isOk: false,
    error,
  });
});

test.each([
  ['disconnected streets', 'no_route', 404, { code: 'no_route' }],
  ['an origin outside the city', 'outside_coverage', 404, { code: 'outside_coverage' }],
  ['a server error', 'unavailable', 500, ''],
  ['an empty geometry', 'unavailable', 200, { ...ROUTE, geometry: [] }],
])('routing reports %s as %s', async (_, error, status, body) => {
  expect(await callServer(getRoute, respondWith(status, body))).toEqual({ isOk: false, error });
});

test('a response slower than the timeout is offline', async () => {
  expect(await callServer(getRoute, () => undefined, 50)).toEqual({
    isOk: false,
    error: 'offline',
  });
});

test('a dropped connection is offline', async () => {
  const result = await callServer(geocodeAddress, (request) => request.socket.destroy());
  expect(result).toEqual({ isOk: false, error: 'offline' });
});
