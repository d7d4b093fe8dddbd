import * as fc from 'fast-check';

import {
  formatContactPhone,
  getPhoneKind,
  normalizePhone,
  sortMobilesFirst,
} from '../../src/domain/contactPhone';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const mobileDigits = fc
  .tuple(fc.constantFrom('300', '301', '310', '315', '320', '350'), fc.stringMatching(/^\d{7}$/))
  .map((parts) => parts.join(''));
const phoneLikeText = fc.stringMatching(/^\+?[\d ()-]{0,18}$/);

test.each([
  '300 123 4567',
  '(300) 123-4567',
  '+57 300 1234567',
  '573001234567',
  '(+57) 300.123.45.67',
  '03 300 123 4567',
  '0057 300 123 4567',
  '\u202a+57\u00a0300\u20111234567\u202c',
])('normalizes %j to one Colombian number', (text) => {
  expect(normalizePhone(text)).toBe('+573001234567');
});

test('normalizes a mobile number with any prefix and separators to E.164', () => {
  const prefix = fc.constantFrom('', '57', '+57', '+57 ', '(+57) ');
  const separators = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0'), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(mobileDigits, prefix, separators, (digits, countryPrefix, digitSeparators) => {
      const text = [...digits].map((digit, index) => digit + digitSeparators[index]).join('');
      expect(normalizePhone(countryPrefix + text)).toBe(`+57${digits}`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a stored number is unchanged by formatting and normalizing it again', () => {
  fc.assert(
    fc.property(fc.oneof(mobileDigits, phoneLikeText), (text) => {
      const phone = normalizePhone(text);
      expect(normalizePhone(formatContactPhone(phone))).toBe(phone);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['+58 0412-1234567', '+584121234567'],
  ['+1 (202) 555-0106', '+12025550106'],
  ['0034 612 34 56 78', '+34612345678'],
  ['009 58 412 1234567', '+584121234567'],
])('normalizes the foreign number %s', (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test('does not guess the country of a number that is valid in two', () => {
  // 00 + 58 is Venezuela; the Colombian carrier prefix 005 + 84 is Vietnam.
  expect(normalizePhone('0058 412 1234567')).toBe('00584121234567');
});

test.each(['601 234 5678,12', '6012345678;12', '#31#3001234567', '234 5678 / 234 5679'])(
  'does not merge the parts of %j into another number',
  (text) => {
    expect(formatContactPhone(normalizePhone(text))).toBe(text);
  },
);

test.each([
  ['300 123 4567', 'mobile'],
  ['+58 412 1234567', 'mobile'],
  ['(601) 234 5678', 'landline'],
  ['234 5678', 'unrecognized'],
  ['300 123 456', 'unrecognized'],
  ['0412 1234567', 'unrecognized'],
  ['+34 912 34 56 78', 'unrecognized'],
])('classifies %s as %s', (text, expected) => {
  expect(getPhoneKind(normalizePhone(text))).toBe(expected);
});

test.each([
  ['+573001234567', '300 123 4567'],
  ['+584121234567', '+58 412 1234567'],
  ['2345678', '2345678'],
])('formats %s as %s', (phone, expected) => {
  expect(formatContactPhone(phone)).toBe(expected);
});

test('sorts a landline after the mobile numbers', () => {
  expect(sortMobilesFirst(['+576012000000', '+573000000002', '+573000000001'])).toEqual([
    '+573000000002',
    '+573000000001',
    '+576012000000',
  ]);
});
