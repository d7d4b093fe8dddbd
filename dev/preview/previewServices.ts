import { createDirectoryService } from '../../src/api/directoryService';
import { createHttpClient, type HttpClient } from '../../src/api/httpClient';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createPreviewGeoService } from './previewGeoService';

/** A fake phone that calls the real server at `apiUrl`, or fakes that too when it is null. */
export function createPreviewServices(device: FakeDevice, apiUrl: string | null): FakeServices {
  const services = createFakeServices(device);
  if (apiUrl === null) return services;

  const onlineClient = createHttpClient({ baseUrl: apiUrl });
  const httpClient: HttpClient = {
    get: async (path, options) =>
      device.getState().isConnected ? onlineClient.get(path, options) : null,
  };
  return {
    ...services,
    directory: createDirectoryService(httpClient),
    geo: createPreviewGeoService(httpClient, device),
  };
}
