import { createGeoService, type GeoService } from '../../src/api/geoService';
import type { HttpClient } from '../../src/api/httpClient';
import type { FakeDevice } from '../fakes/fakeDevice';

export function createPreviewGeoService(httpClient: HttpClient, device: FakeDevice): GeoService {
  return createGeoService(httpClient);
}
