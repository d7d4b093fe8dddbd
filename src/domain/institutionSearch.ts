import MiniSearch from 'minisearch';

import type { Institution } from './directory';
import { resolveCategory } from './institutionCategory';
import { normalizeSearchText } from './searchText';

const STOP_WORDS = new Set(['de', 'del', 'el', 'en', 'la', 'las', 'los', 'y']);
const MIN_FUZZY_TERM_LENGTH = 6;

/** What people call institutions whose official names omit the word. */
const CATEGORY_ALIASES = new Map<string | null, string>([
  ['cai', 'policia police'],
  ['police_station', 'police'],
  ['public_emergency', 'hospital urgencias'],
  ['caivas', 'fiscalia'],
  ['capiv', 'fiscalia'],
  ['uri', 'fiscalia'],
]);

/** Maps each matching institution's id to `name`, or to `locality` when only that matched. */
export type SearchMatches = Map<string, 'name' | 'locality'>;

/** Returns null when `query` has no searchable term. */
export type InstitutionSearch = (query: string) => SearchMatches | null;

function splitTerms(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[^a-z\d]+/)
    .filter((term) => term !== '' && !STOP_WORDS.has(term));
}

function buildSearchIndex(institutions: Institution[]): MiniSearch {
  const searchIndex = new MiniSearch({
    fields: ['name', 'locality'],
    storeFields: ['institutionId'],
    tokenize: splitTerms,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: (term) => (term.length >= MIN_FUZZY_TERM_LENGTH ? 1 : false),
    },
  });
  searchIndex.addAll(
    institutions.map((institution, index) => ({
      id: index,
      institutionId: institution.id,
      name: `${institution.name} ${CATEGORY_ALIASES.get(resolveCategory(institution)) ?? ''}`,
      locality: institution.locality,
    })),
  );
  return searchIndex;
}

/** The search index is built on the first query, so opening the list does not wait for it. */
export function createInstitutionSearch(institutions: Institution[]): InstitutionSearch {
  let searchIndex: MiniSearch | undefined;
  return (query) => {
    if (splitTerms(query).length === 0) return null;
    searchIndex ??= buildSearchIndex(institutions);
    const matches: SearchMatches = new Map();
    for (const { institutionId, match } of searchIndex.search(query)) {
      const matchesName = Object.values(match).some((fields) => fields.includes('name'));
      matches.set(institutionId, matchesName ? 'name' : 'locality');
    }
    return matches;
  };
}
