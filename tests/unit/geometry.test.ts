import { formatDistance, getDistanceM } from '../../src/domain/distance';
import { formatTravelDuration } from '../../src/domain/route';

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
