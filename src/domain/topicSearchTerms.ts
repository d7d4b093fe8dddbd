import { normalizeSearchText } from './searchText';

const SPANISH_STOP_WORDS = `
  a al algo ante como con cual cuando de del desde donde e el ella en era es esa ese eso esta estan
  este esto estoy fue ha hace hacer hago han hay he la las le les lo los mas me mi mis mucho muy ni
  no nos o para pero por porque puede puedo que quien quiere quiero se si sin soy su sus te tengo
  tiene todo todos tu tus un una y ya yo`;
const ENGLISH_STOP_WORDS = `
  about am an and are at be by can do does for from had has have he her him his how i if in is it m
  my not of on or s she t that the they this to want wants was what when where who will with you`;
const STOP_WORDS = new Set([SPANISH_STOP_WORDS, ENGLISH_STOP_WORDS].flatMap(splitWords));

// Common Spanish and English inflections, after a stem of at least three letters.
const SUFFIX_PATTERN =
  /^(.{3,}?)(?:acion(?:es)?|ieron|aron|ando|iendo|aban?|[ai]d[oa]s?|[aei]r(?:me|l[oae])?|[ae]n|ing|ed|[aeo]s?|s)$/;
const STEM_MARKER = '*';

/** Returns the lower-case words of `text`, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z\d]+/g) ?? [];
}

export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word);
}

/** Gives `pega`, `pegó` and `pegaron` one term, which never equals a whole word. */
export function getStemTerm(word: string): string {
  return word.replace(SUFFIX_PATTERN, '$1') + STEM_MARKER;
}

function getNgrams(words: string[], size: number): string[][] {
  return words.slice(size - 1).map((_, index) => words.slice(index, index + size));
}

/**
 * Returns one term per run of two or three words, so that `sin papeles` outranks its separate
 * words. Two stop words are too common to form a term; three, as in `no sé qué`, are not.
 */
export function getPhraseTerms(words: string[]): string[] {
  // Stop words keep their ending, which tells `me quiero matar` from `me quiere matar`.
  const terms = words.map((word) => (isContentWord(word) ? getStemTerm(word) : word));
  const bigrams = getNgrams(terms, 2).filter((bigram) => bigram.some(isContentWord));
  return [...bigrams, ...getNgrams(terms, 3)].map((ngram) => ngram.join(' '));
}

/** Returns `word` with each pair of adjacent letters swapped. */
export function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
