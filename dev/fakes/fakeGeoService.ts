import type { ConnectionError, GeocodeResult, GeoService } from '../../src/api/geoService';
import { REQUEST_TIMEOUT_MS } from '../../src/api/httpClient';
import type { GeocodedAddress } from '../../src/domain/origin';
import { normalizeSearchText } from '../../src/domain/searchText';
import type { FakeDevice } from './fakeDevice';
import { buildFakeRoute } from './fakeRoute';

type GeoState = {
  hasMapsKey: boolean;
  /** Where the preview's addresses and routes come from; its panel shows this. */
  geoSource: 'fake' | 'server';
  geoFault: 'refuses' | 'hangs' | null;
  routeFault: 'no_route' | 'outside_coverage' | null;
  hasBusService: boolean;
  geoRequestCount: number;
};

export const INITIAL_GEO_STATE: GeoState = {
  hasMapsKey: true,
  geoSource: 'fake',
  geoFault: null,
  routeFault: null,
  hasBusService: true,
  geoRequestCount: 0,
};

/** The only queries that the fake finds. Their coordinates are rough. */
const SAMPLE_ADDRESSES: [pattern: RegExp, address: GeocodedAddress][] = [
  [
    /24\D+18\D+90/,
    {
      lat: 4.586,
      lon: -74.103,
      label: 'Carrera 24 # 18-90 Sur',
      precision: 'intersection',
      alternatives: [],
    },
  ],
  [/kennedy/, { lat: 4.628, lon: -74.153, label: 'Kennedy', precision: 'area', alternatives: [] }],
  [
    /san cristobal/,
    {
      lat: 4.565,
      lon: -74.087,
      label: 'San Cristóbal',
      precision: 'area',
      alternatives: [
        { lat: 4.735, lon: -74.025, label: 'San Cristóbal Norte, Usaquén', precision: 'area' },
      ],
    },
  ],
];

function findSampleAddress(query: string): GeocodeResult {
  const sample = SAMPLE_ADDRESSES.find(([pattern]) => pattern.test(normalizeSearchText(query)));
  return sample ? { isOk: true, value: sample[1] } : { isOk: false, error: 'not_found' };
}

export function createFakeGeoService(device: FakeDevice): GeoService {
  async function simulateConnection(): Promise<ConnectionError | null> {
    const { isConnected, geoFault, geoRequestCount } = device.getState();
    if (!isConnected) return 'offline';
    device.setState({ geoRequestCount: geoRequestCount + 1 });
    if (geoFault === 'hangs') {
      return new Promise((resolve) => setTimeout(() => resolve('offline'), REQUEST_TIMEOUT_MS));
    }
    return geoFault === 'refuses' ? 'unavailable' : null;
  }

  return {
    async geocodeAddress(query) {
      const error = await simulateConnection();
      return error ? { isOk: false, error } : findSampleAddress(query);
    },
    async getRoute(request) {
      const { routeFault, hasBusService } = device.getState();
      const error = (await simulateConnection()) ?? routeFault;
      if (error) return { isOk: false, error };
      return { isOk: true, value: buildFakeRoute(request, hasBusService) };
    },
  };
}
