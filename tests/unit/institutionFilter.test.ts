import { buildInstitution, SAMPLE_INSTITUTIONS } from '../../dev/samples/institutions';
import {
  createLinkFilter,
  EMPTY_FILTER,
  filterEntries,
  toggleGroup,
  type InstitutionFilter,
} from '../../src/domain/institutionFilter';
import {
  createInstitutionEntry,
  getInstitutionIndex,
  sortByDistance,
  type InstitutionEntry,
} from '../../src/domain/institutionIndex';
import { getFallbackHelplineId, getFilterHelplineId } from '../../src/domain/suggestedHelpline';

const UNCATEGORIZED_INSTITUTIONS = [
  ...SAMPLE_INSTITUTIONS.map((institution) => ({ ...institution, category: null })),
  buildInstitution('Sede Central', { purposes: ['protection'] }),
];

function getNames(entries: InstitutionEntry[]) {
  return entries.map((entry) => entry.institution.name);
}

function findNames(fields: Partial<InstitutionFilter>, institutions = SAMPLE_INSTITUTIONS) {
  const filter = { ...EMPTY_FILTER, ...fields };
  const { entries, findMatches } = getInstitutionIndex(institutions);
  return getNames(filterEntries(entries, filter, findMatches(filter.query)));
}

describe('order', () => {
  test('sorts names by Spanish rules, with numbers by value', () => {
    const institutions = ['Suba 10', 'Suba 2', 'Bosa', 'Álamos'].map((name) =>
      buildInstitution(name),
    );
    expect(findNames({}, institutions)).toEqual(['Álamos', 'Bosa', 'Suba 2', 'Suba 10']);
  });

  test('sorts by distance, with a record without coordinates last', () => {
    const { entries } = getInstitutionIndex([
      buildInstitution('A', { lat: 0, lon: 0 }),
      buildInstitution('B', { lat: 4.7 }),
      buildInstitution('C', { lat: 4.61 }),
    ]);
    expect(getNames(sortByDistance(entries, { lat: 4.6, lon: -74.08 }))).toEqual(['C', 'B', 'A']);
  });

  test('builds one index per directory', () => {
    expect(getInstitutionIndex(SAMPLE_INSTITUTIONS)).toBe(getInstitutionIndex(SAMPLE_INSTITUTIONS));
  });
});

describe('groups', () => {
  test('leaves the police out by default', () => {
    expect(findNames({})).not.toContain('CAI Centro');
  });

  test('lists the police under their own group', () => {
    expect(findNames({ groups: ['police'] })).toEqual(['CAI Centro']);
  });

  test('selecting a group replaces the groups and the scope of a link', () => {
    expect(findNames(toggleGroup(createLinkFilter('family'), 'health'))).toEqual([
      'Hospital Oriente',
    ]);
  });

  test.each([
    ['family', ['Comisaría Sur']],
    ['non_family', ['Casa de Justicia Occidente', 'URI Norte']],
  ] as const)('a %s link lists its own authorities', (link, expected) => {
    expect(findNames(createLinkFilter(link))).toEqual(expected);
  });

  test.each([
    ['family', ['Comisaría Sur', 'Sede Central']],
    ['non_family', ['Casa de Justicia Occidente', 'Sede Central', 'URI Norte']],
  ] as const)('a %s link works in a directory without categories', (link, expected) => {
    expect(findNames(createLinkFilter(link), UNCATEGORIZED_INSTITUTIONS)).toEqual(expected);
  });
});

describe('search', () => {
  test.each([
    ['ignores case and accents', 'COMISARIA', ['Comisaría Sur']],
    ['matches a prefix', 'hosp', ['Hospital Oriente']],
    ['tolerates a typo', 'comisaria en kenedy', ['Comisaría Sur']],
    ['matches a localidad, without the police', 'kennedy', ['Comisaría Sur']],
    ['finds the police by name', 'cai kennedy', ['CAI Centro']],
    ['matches the common name of a category', 'fiscalía', ['URI Norte']],
  ])('%s', (_, query, expected) => {
    expect(findNames({ query })).toEqual(expected);
  });

  test('a query without a word filters nothing', () => {
    expect(findNames({ query: ' (* ' })).toEqual(findNames({}));
  });
});

describe('suggested helpline', () => {
  test.each([
    ['information', 'linea-purpura'],
    ['protection', 'una-llamada-de-vida'],
    ['family', 'una-llamada-de-vida'],
    ['non_family', 'linea-122'],
    ['justice', 'linea-122'],
  ] as const)('of a %s link is %s', (link, expected) => {
    expect(getFilterHelplineId(createLinkFilter(link))).toBe(expected);
  });

  test.each([
    ['Comisaría Sur', 'una-llamada-de-vida'],
    ['URI Norte', 'linea-122'],
    ['CAI Centro', 'linea-123'],
    ['Hospital Oriente', 'linea-123'],
    ['Área de Orientación', 'linea-purpura'],
  ])('of %s is %s', (name, expected) => {
    const institution = SAMPLE_INSTITUTIONS.find((sample) => sample.name === name)!;
    expect(getFallbackHelplineId(createInstitutionEntry(institution))).toBe(expected);
  });
});
