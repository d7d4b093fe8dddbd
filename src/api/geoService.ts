import * as z from 'zod/mini';

import { formatCoordinates } from '../domain/coordinates';
import type { GeocodedAddress } from '../domain/origin';
import { TRAVEL_MODES, type Route, type RouteRequest } from '../domain/route';
import type { HttpClient, HttpResponse } from './httpClient';
import type { components } from './schema';

type Schemas = components['schemas'];

/** `offline` is a network error or a timeout. `unavailable` is a refusal or an invalid response. */
export type ConnectionError = 'offline' | 'unavailable';
export type GeocodeError = ConnectionError | 'not_found';
export type RouteError = ConnectionError | 'outside_coverage' | 'no_route';

export type GeoResult<Value, ErrorCode> =
  { isOk: true; value: Value } | { isOk: false; error: ErrorCode };
export type GeocodeResult = GeoResult<GeocodedAddress, GeocodeError>;
export type RouteResult = GeoResult<Route, RouteError>;

/** Neither method rejects. */
export interface GeoService {
  geocodeAddress(query: string): Promise<GeocodeResult>;
  getRoute(request: RouteRequest): Promise<RouteResult>;
}

const latitude = z.number().check(z.gte(-90), z.lte(90));
const longitude = z.number().check(z.gte(-180), z.lte(180));
const quantity = z.number().check(z.gte(0));

const addressMatchSchema = z.object({
  lat: latitude,
  lon: longitude,
  label: z.string(),
  precision: z.enum(['intersection', 'interpolated', 'area']),
});

const geocodedAddressSchema = z.extend(addressMatchSchema, {
  alternatives: z._default(z.array(addressMatchSchema), []),
}) satisfies z.ZodMiniType<Schemas['GeocodeResult']>;

const transitRideSchema = z.object({
  line: z.string(),
  headsign: z.nullable(z.string()),
  boardingStop: z.string(),
  alightingStop: z.string(),
  stopCount: quantity,
});

const routeStepSchema = z.object({
  kind: z.enum(TRAVEL_MODES),
  instruction: z.string(),
  distanceM: quantity,
  durationS: quantity,
  transit: z.nullable(transitRideSchema),
});

const routeSchema = z.object({
  distanceM: quantity,
  durationS: quantity,
  geometry: z.array(z.tuple([longitude, latitude])).check(z.minLength(1)),
  steps: z.array(routeStepSchema),
}) satisfies z.ZodMiniType<Schemas['Route']>;

const errorSchema = z.object({ code: z.string() }) satisfies z.ZodMiniType<
  Pick<Schemas['Error'], 'code'>
>;

/** A 404 counts as "not found" only with one of `notFoundCodes`: captive portals send 404 too. */
function parseResponse<Value, Code extends string>(
  response: HttpResponse | null,
  schema: z.ZodMiniType<Value>,
  notFoundCodes: Code[],
): GeoResult<Value, Code | ConnectionError> {
  if (response === null) return { isOk: false, error: 'offline' };
  const parsedBody = schema.safeParse(response.body);
  if (response.status === 200 && parsedBody.success) return { isOk: true, value: parsedBody.data };
  const errorCode = errorSchema.safeParse(response.body).data?.code;
  return { isOk: false, error: notFoundCodes.find((code) => code === errorCode) ?? 'unavailable' };
}

export function createGeoService(httpClient: HttpClient): GeoService {
  return {
    async geocodeAddress(query) {
      const response = await httpClient.get('/geocode', { params: { q: query } });
      return parseResponse(response, geocodedAddressSchema, ['not_found']);
    },
    async getRoute({ from, to, mode, language }) {
      const params = { from: formatCoordinates(from), to: formatCoordinates(to), mode, language };
      const response = await httpClient.get('/route', { params });
      return parseResponse(response, routeSchema, ['outside_coverage', 'no_route']);
    },
  };
}
