import { formatCoordinates } from '../domain/coordinates';
import type { GeoResult, GeoService } from './geoService';

const CACHE_TTL_MS = 10 * 60_000;

function cacheSuccesses<Request, Result extends GeoResult<unknown, unknown>>(
  sendRequest: (request: Request) => Promise<Result>,
  getCacheKey: (request: Request) => string,
): (request: Request) => Promise<Result> {
  const entries = new Map<string, { result: Result; storedAtMs: number }>();

  function deleteExpiredEntries(): void {
    for (const [key, { storedAtMs }] of entries) {
      const ageMs = Date.now() - storedAtMs;
      if (ageMs < 0 || ageMs >= CACHE_TTL_MS) entries.delete(key);
    }
  }

  return async (request) => {
    deleteExpiredEntries();
    const key = getCacheKey(request);
    const entry = entries.get(key);
    if (entry) return entry.result;
    const result = await sendRequest(request);
    if (result.isOk) entries.set(key, { result, storedAtMs: Date.now() });
    return result;
  };
}

/** Keeps the successful results of `service` in memory for `CACHE_TTL_MS`. */
export function createCachedGeoService(service: GeoService): GeoService {
  return {
    geocodeAddress: cacheSuccesses(
      (query) => service.geocodeAddress(query),
      (query) => query.toLowerCase(),
    ),
    getRoute: cacheSuccesses(
      (request) => service.getRoute(request),
      ({ from, to, mode, language }) =>
        [formatCoordinates(from), formatCoordinates(to), mode, language].join(' '),
    ),
  };
}
