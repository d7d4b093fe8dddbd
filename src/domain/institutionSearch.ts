import MiniSearch from 'minisearch';

import type { Institution } from './directory';
import { resolveCategory } from './institutionCategory';
import { normalizeSearchText } from './searchText';

const STOP_WORDS = new Set(['de', 'del', 'el', 'en', 'la', 'las', 'los', 'y']);
const MIN_FUZZY_TERM_LENGTH = 6;
const MAX_EDIT_DISTANCE = 1;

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

export type InstitutionSearch = {
  /** Returns null when `query` has no searchable term. */
  findMatches(query: string): SearchMatches | null;
  /** Builds ahead of time what the first query would otherwise build. */
  prepareSearch(): void;
};

type SearchDocument = { id: string; name: string; nameAndLocality: string };

/** Normalizes `text` with a space before each word, so that ` term` matches a word's start. */
function toWordText(text: string): string {
  return normalizeSearchText(` ${text}`).replace(/[^a-z\d]+/g, ' ');
}

function createSearchDocument(institution: Institution): SearchDocument {
  const aliases = CATEGORY_ALIASES.get(resolveCategory(institution)) ?? '';
  const name = toWordText(`${institution.name} ${aliases}`);
  return {
    id: institution.id,
    name,
    nameAndLocality: name + toWordText(institution.locality ?? ''),
  };
}

/** Indexes the distinct words only, which is much faster than indexing every document. */
function buildVocabulary(documents: SearchDocument[]): MiniSearch {
  const words = new Set(documents.flatMap(({ nameAndLocality }) => nameAndLocality.split(' ')));
  const vocabulary = new MiniSearch({ fields: ['id'] });
  for (const word of words) {
    if (word.length >= MIN_FUZZY_TERM_LENGTH - MAX_EDIT_DISTANCE) vocabulary.add({ id: word });
  }
  return vocabulary;
}

function hasWordPrefix(wordText: string, prefixes: string[]): boolean {
  return prefixes.some((prefix) => wordText.includes(` ${prefix}`));
}

export function createInstitutionSearch(institutions: Institution[]): InstitutionSearch {
  let documents: SearchDocument[] | undefined;
  let vocabulary: MiniSearch | undefined;

  function getDocuments(): SearchDocument[] {
    documents ??= institutions.map(createSearchDocument);
    return documents;
  }

  function getVocabulary(): MiniSearch {
    vocabulary ??= buildVocabulary(getDocuments());
    return vocabulary;
  }

  function getSpellings(term: string): string[] {
    if (term.length < MIN_FUZZY_TERM_LENGTH) return [term];
    return [
      term,
      ...getVocabulary()
        .search(term, { fuzzy: MAX_EDIT_DISTANCE })
        .map(({ id }) => id),
    ];
  }

  function findMatches(query: string): SearchMatches | null {
    const terms = toWordText(query)
      .split(' ')
      .filter((term) => term !== '' && !STOP_WORDS.has(term));
    if (terms.length === 0) return null;
    const termSpellings = terms.map(getSpellings);
    const matches: SearchMatches = new Map();
    for (const { id, name, nameAndLocality } of getDocuments()) {
      if (!termSpellings.every((spellings) => hasWordPrefix(nameAndLocality, spellings))) continue;
      const matchesName = termSpellings.some((spellings) => hasWordPrefix(name, spellings));
      matches.set(id, matchesName ? 'name' : 'locality');
    }
    return matches;
  }

  return { findMatches, prepareSearch: getVocabulary };
}
