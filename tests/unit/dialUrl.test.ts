import { buildDialUrl } from '../../src/domain/dialUrl';

test.each([
  ['123', 'tel:123'],
  ['01\u00a08000\u00a0112\u00a0137', 'tel:018000112137'],
  ['+57 (300) 000-0001', 'tel:+573000000001'],
  ['(601) 200 0000 ext. 12', 'tel:6012000000'],
  ['Tel. 601 200 0000 / 601 200 0001', 'tel:6012000000'],
])('%s dials %s', (phone, expected) => {
  expect(buildDialUrl(phone)).toBe(expected);
});
