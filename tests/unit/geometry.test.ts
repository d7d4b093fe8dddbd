import { buildInstitution } from '../../dev/samples/institutions';
import type { Institution } from '../../src/domain/directory';
import { formatDistance, getDistanceM } from '../../src/domain/distance';
import { createInstitutionEntry } from '../../src/domain/institutionIndex';
import { createMapPins, getPinLabel } from '../../src/domain/mapPins';
import { getResultsRegion } from '../../src/domain/mapRegion';
import { buildMapsAppUrl } from '../../src/domain/mapsAppUrl';
import { formatTravelDuration } from '../../src/domain/route';

function buildEntry(name: string, fields?: Partial<Institution>) {
  return createInstitutionEntry(buildInstitution(name, fields));
}

test('one degree of latitude is 111,195 m', () => {
  expect(getDistanceM({ lat: 4, lon: -74 }, { lat: 5, lon: -74 })).toBeCloseTo(111_195, 0);
});

test('one degree of longitude at latitude 60 is half as long', () => {
  expect(getDistanceM({ lat: 60, lon: 0 }, { lat: 60, lon: 1 })).toBeCloseTo(55_597, 0);
});

test.each([
  [648, 'es', '650 m'],
  [996, 'es', '1 km'],
  [1840, 'es', '1,8 km'],
  [1840, 'en', '1.8 km'],
  [15_200, 'en', '15 km'],
] as const)('formats %d m in %s as %s', (distanceM, language, expected) => {
  expect(formatDistance(distanceM, language)).toBe(expected);
});

test.each([
  [0, '1 min'],
  [61, '2 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatTravelDuration(durationS)).toBe(expected);
});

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
