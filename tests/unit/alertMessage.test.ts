import { getAlertLocation, type AlertLocation } from '../../src/domain/alertLocation';
import { buildAlertMessage } from '../../src/domain/alertMessage';
import { LANGUAGES } from '../../src/domain/language';
import { countSmsSegments } from '../../src/domain/smsSegments';
import { createI18n } from '../../src/i18n/createI18n';

const NOW_MS = Date.parse('2027-01-13T14:41:00Z');
const MAP_URL = 'https://maps.google.com/?q=4.59808,-74.07604';
const FIX = { lat: 4.598081234, lon: -74.076041234, accuracyM: 15, timestampMs: NOW_MS };
const translateSpanish = createI18n('es').getFixedT(null, 'alert');

function buildMessage(fix: typeof FIX | null, template = '') {
  const location = getAlertLocation(fix, NOW_MS);
  return buildAlertMessage({ template, location, nowMs: NOW_MS }, translateSpanish);
}

test('joins the default text, the Bogotá time and the map link', () => {
  expect(buildMessage(FIX)).toBe(
    `Necesito ayuda. Llama al 123. No me llames.\n9:41 a.m. Estoy en ${MAP_URL}`,
  );
});

test('ends with the time when there is no fix', () => {
  expect(buildMessage(null, 'Ven ya')).toBe('Ven ya\n9:41 a.m.');
});

test('does not interpolate placeholders in a custom template', () => {
  const template = '{{mapUrl}} $t(send) <b>&';
  expect(buildMessage(FIX, template).split('\n')[0]).toBe(template);
});

test('states the age of a fix that is 14:59 old', () => {
  expect(buildMessage({ ...FIX, timestampMs: NOW_MS - 899_000 })).toContain(
    `Hace 14 min estaba en ${MAP_URL}`,
  );
});

test('omits a fix that is 15:00 old', () => {
  expect(buildMessage({ ...FIX, timestampMs: NOW_MS - 900_000 })).not.toContain('https');
});

test('omits a fix that is dated an hour in the future', () => {
  expect(buildMessage({ ...FIX, timestampMs: NOW_MS + 3_600_000 })).not.toContain('https');
});

test.each([
  [101, '200 m'],
  [950, '1 km'],
  [2000, '2 km'],
])('states an accuracy of %d m as %s', (accuracyM, expectedDistance) => {
  expect(buildMessage({ ...FIX, accuracyM })).toContain(
    `${MAP_URL} (margen de ${expectedDistance})`,
  );
});

test.each(LANGUAGES)('the longest default message in %s fits one GSM-7 SMS', (language) => {
  const location: AlertLocation = {
    lat: -89.9,
    lon: -179.9,
    ageMinutes: 14,
    errorRadiusM: 999_000,
  };
  const nowMs = Date.parse('2027-01-13T17:59:00Z');
  const t = createI18n(language).getFixedT(null, 'alert');

  expect(countSmsSegments(buildAlertMessage({ template: '', location, nowMs }, t))).toBe(1);
});

test.each([
  ['160 GSM-7 characters', 'ñ'.repeat(160), 1],
  ['161 GSM-7 characters', 'a'.repeat(161), 2],
  ['307 GSM-7 characters', 'a'.repeat(307), 3],
  ['81 GSM-7 extension characters', '€'.repeat(81), 2],
  ['70 characters with an á', 'á'.padEnd(70, 'a'), 1],
  ['71 characters with an á', 'á'.padEnd(71, 'a'), 2],
  ['36 emoji', '🙂'.repeat(36), 2],
])('counts the segments of %s', (_, message, expectedCount) => {
  expect(countSmsSegments(message)).toBe(expectedCount);
});
