import * as z from 'zod/mini';

import { createGeoService, type GeoService } from '../../src/api/geoService';
import type { HttpClient } from '../../src/api/httpClient';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createFakeGeoService } from '../fakes/fakeGeoService';

const healthSchema = z.object({
  geocoder: z.object({ addresses: z.boolean() }),
  routing: z.object({ walk: z.boolean() }),
});

/** Uses the fake only while the server reports that it has no geodata. */
export function createPreviewGeoService(httpClient: HttpClient, device: FakeDevice): GeoService {
  const serverService = createGeoService(httpClient);
  const fakeService = createFakeGeoService(device);

  // An import may finish while the preview runs, so each request checks until one has.
  async function checkGeodataMissing(): Promise<boolean> {
    if (device.getState().geoSource === 'server') return false;
    const health = healthSchema.safeParse((await httpClient.get('/health'))?.body).data;
    if (!health) return false;
    const hasGeodata = health.geocoder.addresses && health.routing.walk;
    device.setState({ geoSource: hasGeodata ? 'server' : 'fake' });
    return !hasGeodata;
  }

  void checkGeodataMissing();
  return {
    async geocodeAddress(query) {
      // The server finds barrios and localidades even without geodata.
      const [isGeodataMissing, result] = await Promise.all([
        checkGeodataMissing(),
        serverService.geocodeAddress(query),
      ]);
      return isGeodataMissing && !result.isOk ? fakeService.geocodeAddress(query) : result;
    },
    async getRoute(request) {
      return ((await checkGeodataMissing()) ? fakeService : serverService).getRoute(request);
    },
  };
}
