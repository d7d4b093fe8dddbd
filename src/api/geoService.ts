import type { HttpClient } from './httpClient';

export type GeoService = Record<string, never>;

export function createGeoService(httpClient: HttpClient): GeoService {
  return {};
}
