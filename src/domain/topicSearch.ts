import MiniSearch, { type Query } from 'minisearch';

import type { RightsTopic } from './directory';
import { LANGUAGES, type Language } from './language';
import { localizeRecord } from './localizeRecord';
import { MAX_SEARCH_QUERY_LENGTH } from './searchText';
import {
  getPhraseTerms,
  getStemTerm,
  getTranspositions,
  isContentWord,
  splitWords,
} from './topicSearchTerms';

export const MAX_RESULT_COUNT = 6;
/** A result must reach this fraction of the best score. */
const MIN_RELATIVE_SCORE = 0.05;
const MIN_WORD_LENGTH = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const TERM_SEPARATOR = '\n';
const LINK_TARGET_PATTERN = /\]\([^)]*\)/g;

const FIELD_BOOSTS = { keywords: 2, keywordStems: 4, phrases: 4, summaryStems: 1, bodyStems: 1 };

/** In "mi esposo me violó", the act decides the topic and the partner does not. */
const PARTNER_WORDS = new Set(
  'esposo marido novio pareja ex expareja husband boyfriend partner'.split(' '),
);
const PARTNER_WORD_BOOST = 0.15;

type TopicDocument = Record<'id' | keyof typeof FIELD_BOOSTS, string>;
type TopicIndex = MiniSearch<TopicDocument>;

export type TopicSearch = {
  /** Indexes one topic ahead of the first search. Returns whether any topic remains. */
  indexNextTopic(): boolean;
  /** Indexes any remaining topics, then returns topic ids, best match first. */
  searchTopics(query: string): string[];
};

function joinStems(text: string): string {
  const uniqueWords = [...new Set(splitWords(text))];
  return uniqueWords.filter(isContentWord).map(getStemTerm).join(TERM_SEPARATOR);
}

function buildDocument(topic: RightsTopic, language: Language): TopicDocument {
  const { subtitle, summary, body } = localizeRecord(topic, language);
  // She may type in either language, whichever the app shows.
  const keywords = LANGUAGES.map((keywordLanguage) => localizeRecord(topic, keywordLanguage))
    .flatMap((translation) => [translation.title, ...translation.keywords])
    .map(splitWords);
  const keywordWords = keywords.flat().filter(isContentWord);
  return {
    id: topic.id,
    keywords: keywordWords.join(TERM_SEPARATOR),
    keywordStems: keywordWords.map(getStemTerm).join(TERM_SEPARATOR),
    phrases: keywords.flatMap(getPhraseTerms).join(TERM_SEPARATOR),
    summaryStems: joinStems([subtitle, summary].join(' ')),
    bodyStems: joinStems(body.replace(LINK_TARGET_PATTERN, '')),
  };
}

function createIndex(): TopicIndex {
  return new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (terms) => terms.split(TERM_SEPARATOR),
    searchOptions: { boost: FIELD_BOOSTS },
  });
}

function getMaxEditDistance(word: string): number {
  if (word.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return word.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function buildTypoQueries(word: string): Query[] {
  const fuzzy = getMaxEditDistance(word);
  if (fuzzy === 0) return [];
  return [
    { queries: [word], fields: ['keywords'], fuzzy },
    // Swapped letters cost two edits, which is more than a short word is allowed.
    { queries: getTranspositions(word), fields: ['keywords'] },
  ];
}

function buildWordQuery(index: TopicIndex, word: string, isLastWord: boolean): Query {
  const stem = getStemTerm(word);
  // A word that the topics use is not a typo: "paga" must not find "pega".
  const typoQueries = index.search(stem).length > 0 ? [] : buildTypoQueries(word);
  return {
    boostTerm: () => (PARTNER_WORDS.has(word) ? PARTNER_WORD_BOOST : 1),
    queries: [stem, { queries: [word], fields: ['keywords'], prefix: isLastWord }, ...typoQueries],
  };
}

function searchIndex(index: TopicIndex, query: string): string[] {
  const words = splitWords(query.slice(0, MAX_SEARCH_QUERY_LENGTH));
  const wordQueries = words
    .filter(isContentWord)
    .map((word) => buildWordQuery(index, word, word === words.at(-1)));
  const phrases = getPhraseTerms(words.filter((word) => !PARTNER_WORDS.has(word)));

  const results = index
    .search({ queries: [...wordQueries, ...phrases] })
    // MiniSearch multiplies by the matched term count, which favours passing mentions in a body.
    .map(({ id, score, queryTerms }) => ({ id: String(id), score: score / queryTerms.length }))
    .sort((first, second) => second.score - first.score);
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id }) => id);
}

/** False while `query` holds no term yet, as with the first letters or `me`. */
export function isSearchableQuery(query: string): boolean {
  const words = splitWords(query).filter((word) => word.length >= MIN_WORD_LENGTH);
  return words.some(isContentWord) || getPhraseTerms(words).length > 0;
}

/** Takes the directory's untranslated `topics`. */
export function createTopicSearch(topics: RightsTopic[], language: Language): TopicSearch {
  const index = createIndex();
  const pendingTopics = [...topics];

  function indexTopics(topicCount: number): void {
    const batch = pendingTopics.splice(0, topicCount);
    index.addAll(batch.map((topic) => buildDocument(topic, language)));
  }

  return {
    indexNextTopic() {
      indexTopics(1);
      return pendingTopics.length > 0;
    },
    searchTopics(query) {
      indexTopics(pendingTopics.length);
      return searchIndex(index, query);
    },
  };
}
