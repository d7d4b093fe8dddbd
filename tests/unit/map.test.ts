import { buildInstitution } from '../../dev/samples/institutions';
import type { Institution } from '../../src/domain/directory';
import { createInstitutionEntry } from '../../src/domain/institutionIndex';
import { createMapPins, getPinLabel } from '../../src/domain/mapPins';
import { getResultsRegion } from '../../src/domain/mapRegion';
import { buildMapsAppUrl } from '../../src/domain/mapsAppUrl';

function buildEntry(name: string, fields?: Partial<Institution>) {
  return createInstitutionEntry(buildInstitution(name, fields));
}

test.each([
  { lat: null, lon: -74 },
  { lat: 0, lon: 0 },
  { lat: 91, lon: -74 },
  { lat: 4.6, lon: -181 },
  { lat: NaN, lon: -74 },
])('does not pin $lat,$lon', (coordinates) => {
  expect(createMapPins([buildEntry('A', coordinates)])).toEqual([]);
});

test('institutions at one point share a pin', () => {
  const pins = createMapPins([buildEntry('A'), buildEntry('B'), buildEntry('C', { lat: 4.7 })]);
  expect(pins.map(getPinLabel)).toEqual(['A, B', 'C']);
});

test('the results region includes an origin in the city', () => {
  const region = getResultsRegion([{ lat: 4.6, lon: -74.1 }], { lat: 4.7, lon: -74.1 });
  expect(region.lat + region.latDelta / 2).toBeGreaterThan(4.7);
});

test('the results region ignores an origin in another city', () => {
  const point = { lat: 4.6, lon: -74.1 };
  expect(getResultsRegion([point], { lat: 6.2, lon: -75.6 })).toMatchObject(point);
});

test('without an origin, the results region leaves out rural points', () => {
  const urbanPoint = { lat: 4.6, lon: -74.1 };
  expect(getResultsRegion([{ lat: 4.0, lon: -74.3 }, urbanPoint], null)).toMatchObject(urbanPoint);
});

test('the iOS maps link holds only the destination', () => {
  expect(buildMapsAppUrl(buildEntry('A'), 'ios')).toBe(
    'https://maps.apple.com/?daddr=4.60000,-74.07600',
  );
});

test('the maps link of a record without coordinates holds its escaped address', () => {
  const entry = buildEntry('A', { lat: null, address: 'Cl 1 #2&x=3' });
  expect(buildMapsAppUrl(entry, 'android')).toBe(
    'geo:0,0?q=Cl%201%20%232%26x%3D3%2C%20Bogot%C3%A1',
  );
});
