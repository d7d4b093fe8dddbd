import directory from '../../assets/directory.json';
import { getHelplinePhoneLabel } from '../../src/domain/helplineReference';

test('a number in the directory overrides the fallback', () => {
  expect(
    getHelplinePhoneLabel('linea-106', [{ id: 'linea-106', phoneLabel: '300 000 0001' }]),
  ).toBe('300 000 0001');
});

test.each(['linea-123', 'linea-106', 'linea-141', 'linea-purpura'] as const)(
  'the fallback for %s matches the bundled directory',
  (helplineId) => {
    const helpline = directory.helplines.find(({ id }) => id === helplineId);

    expect(getHelplinePhoneLabel(helplineId, [])).toBe(helpline?.phoneLabel);
  },
);
