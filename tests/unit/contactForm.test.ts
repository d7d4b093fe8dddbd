import * as fc from 'fast-check';

import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { contactSchema } from '../../src/domain/contact';
import { createContactFormSchema, type ContactFormValues } from '../../src/domain/contactForm';
import { createI18n } from '../../src/i18n/createI18n';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const schema = createContactFormSchema(
  SAMPLE_CONTACTS,
  createI18n('en').getFixedT(null, 'contacts'),
);

function parseForm(values: Partial<ContactFormValues>) {
  return schema.safeParse({ name: 'Rosa', phone: '300 000 0020', relationship: '', ...values });
}

function getErrorMessages(values: Partial<ContactFormValues>) {
  return parseForm(values).error?.issues.map(({ message }) => message) ?? [];
}

test('converts typed values to their stored form', () => {
  expect(parseForm({ name: ' Rosa ', relationship: '  ' }).data).toEqual({
    name: 'Rosa',
    phone: '+573000000020',
    relationship: null,
  });
});

test.each([
  ['7 digits', { phone: '2345678' }],
  ['15 digits', { phone: '+999 1234 5678 9012' }],
  ['a name of 60 characters', { name: 'a'.repeat(60) }],
  ['a relationship of 30 characters', { relationship: 'a'.repeat(30) }],
])('accepts %s', (_, values) => {
  expect(getErrorMessages(values)).toEqual([]);
});

test.each([
  ['a blank name', { name: '  ' }, 'The name is missing.'],
  ['a name of 61 characters', { name: 'a'.repeat(61) }, 'It can have up to 60 characters.'],
  ['a long relationship', { relationship: 'a'.repeat(31) }, 'It can have up to 30 characters.'],
  ['an empty phone', { phone: '' }, 'The number must have 7 to 15 digits.'],
  ['6 digits', { phone: '234 567' }, 'The number must have 7 to 15 digits.'],
  ['16 digits', { phone: '1234 5678 9012 3456' }, 'The number must have 7 to 15 digits.'],
  [
    'an extension',
    { phone: '601 234 5678 ext 12' },
    'Type only the number, without letters or an extension.',
  ],
  [
    'two numbers',
    { phone: '234 5678 / 234 5679' },
    'Type only the number, without letters or an extension.',
  ],
  ['a duplicate', { phone: '(300) 000-0001' }, 'You already saved this number as Mamá.'],
])('rejects %s', (_, values, expectedMessage) => {
  expect(getErrorMessages(values)).toEqual([expectedMessage]);
});

test('every accepted form is a storable contact', () => {
  const formValues = fc.record({
    name: fc.string({ unit: 'grapheme', maxLength: 70, size: 'max' }),
    phone: fc.stringMatching(/^\+?\d{5}[\d ()+-]{0,14}$/),
    relationship: fc.string({ maxLength: 35, size: 'max' }),
  });
  fc.assert(
    fc.property(formValues, (values) => {
      const { success, data } = parseForm(values);
      fc.pre(success);
      expect(contactSchema.safeParse({ ...SAMPLE_CONTACTS[0], ...data }).success).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
