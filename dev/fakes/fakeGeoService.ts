import type { GeoService } from '../../src/api/geoService';
import type { FakeDevice } from './fakeDevice';

type GeoState = {
  hasMapsKey: boolean;
  /** Where the preview's addresses and routes come from; its panel shows this. */
  geoSource: 'fake' | 'server';
};

export const INITIAL_GEO_STATE: GeoState = { hasMapsKey: true, geoSource: 'fake' };

export function createFakeGeoService(device: FakeDevice): GeoService {
  return {};
}
