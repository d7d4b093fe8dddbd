import { assert, constantFrom, property, stringMatching } from 'fast-check';

import { buildDialUrl } from '../../src/domain/dialUrl';
import { emergencyNumberFormSchema, formatEmergencyNumber } from '../../src/domain/emergencyNumber';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

function parseNumber(emergencyNumber: string) {
  return emergencyNumberFormSchema.safeParse({ emergencyNumber });
}

test.each([
  [' 155 ', '155'],
  ['155\u200b', '155'],
  ['+57 123', '123'],
  ['+123', '123'],
  ['300-000-0001', '3000000001'],
  ['(300) 000.0001', '3000000001'],
  ['300\u00a0000\u20130001', '3000000001'],
  ['\u202a+57 300 0000001\u202c', '+573000000001'],
])('accepts %j as %s', (text, expected) => {
  expect(parseNumber(text).data?.emergencyNumber).toBe(expected);
});

test.each([
  ['', 'invalidLength'],
  ['1 2', 'invalidLength'],
  ['1234567890123456', 'invalidLength'],
  ['123 ext 4', 'invalidCharacters'],
  ['*123#', 'invalidCharacters'],
  ['123, 155', 'invalidCharacters'],
  ['12+3', 'invalidCharacters'],
])('rejects %j with %s', (text, expected) => {
  expect(parseNumber(text).error?.issues[0]?.message).toBe(expected);
});

test('separators never change a number of 3 to 15 digits', () => {
  assert(
    property(
      stringMatching(/^\d{3,15}$/),
      constantFrom('', ' ', '-', ' - ', '.'),
      (digits, separator) => {
        expect(parseNumber([...digits].join(separator)).data?.emergencyNumber).toBe(digits);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['123', '123'],
  ['2000000', '200 0000'],
  ['3000000001', '300 000 0001'],
  ['+573000000001', '+57 300 000 0001'],
  ['018000112137', '01 8000 112 137'],
])('formats %s as %s', (phone, expected) => {
  expect(formatEmergencyNumber(phone)).toBe(expected);
});

test('a formatted number dials the stored digits', () => {
  assert(
    property(stringMatching(/^\+?\d{3,15}$/), (phone) => {
      expect(buildDialUrl(formatEmergencyNumber(phone))).toBe(`tel:${phone}`);
    }),
    PROPERTY_OPTIONS,
  );
});
