import * as fc from 'fast-check';

import bundledDirectory from '../../assets/directory.json';
import { MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import { directorySchema } from '../../src/domain/directory';
import { createTopicSearch, isSearchableQuery } from '../../src/domain/topicSearch';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const { topics } = directorySchema.parse(bundledDirectory);
const searchInSpanish = createTopicSearch(topics, 'es').searchTopics;
const searchInEnglish = createTopicSearch(topics, 'en').searchTopics;

test.each([
  ['me pega', 'protection-measures'],
  ['violación', 'after-sexual-violence'],
  ['demanda', 'how-to-report'],
  ['caución', 'protection-measures'],
  ['fotos', 'digital-violence'],
  ['sin papeles', 'migrant-women'],
  ['aborto', 'pregnancy-and-ive'],
])('the everyday term "%s" ranks %s first', (query, expectedId) => {
  expect(searchInSpanish(query)[0]).toBe(expectedId);
});

test.each([
  ['violasion', 'after-sexual-violence'],
  ['biolacion', 'after-sexual-violence'],
  ['causion', 'protection-measures'],
  ['demnada', 'how-to-report'],
  ['fotso', 'digital-violence'],
  ['me pgea', 'protection-measures'],
  ['avorto', 'pregnancy-and-ive'],
])('the typo "%s" ranks %s first', (query, expectedId) => {
  expect(searchInSpanish(query)[0]).toBe(expectedId);
});

test.each([
  ['mi esposo me pega', 'protection-measures'],
  ['mi esposo me violó', 'after-sexual-violence'],
  ['me tocaron en el bus', 'street-harassment'],
  ['me quiere quitar los niños', 'children-home-money'],
  ['intentó ahorcarme', 'health-care'],
  ['me quiere matar', 'protection-measures'],
  ['me va a matar', 'protection-measures'],
  ['amenaza con publicar mis fotos', 'digital-violence'],
  ['en la comisaría no me quisieron atender', 'refused-help'],
  ['no sé qué hacer', 'life-free-of-violence'],
])('the phrase "%s" ranks %s first', (query, expectedId) => {
  expect(searchInSpanish(query)[0]).toBe(expectedId);
});

test.each([
  ['restraining order', 'protection-measures'],
  ['my husband beat me last night', 'protection-measures'],
  ['he is tracking my location', 'phone-traces'],
  ['abortoin', 'pregnancy-and-ive'],
  ['sin papeles', 'migrant-women'],
])('with the app in English, "%s" ranks %s first', (query, expectedId) => {
  expect(searchInEnglish(query)[0]).toBe(expectedId);
});

test.each(['me quiero matar', 'no quiero vivir', 'I want to kill myself'])(
  '"%s" ranks crisis support first',
  (query) => {
    expect(searchInSpanish(query)[0]).toBe('health-care');
  },
);

test.each(['VIOLACION', '  ¡Violación! ', 'violacio\u0301n'])(
  'ignores case, accents and punctuation in "%s"',
  (query) => {
    expect(searchInSpanish(query)).toEqual(searchInSpanish('violación'));
  },
);

test('completes the last word', () => {
  expect(searchInSpanish('denun')[0]).toBe('how-to-report');
});

test('ranks each topic first for its own title', () => {
  const firstIds = topics.map(({ title }) => searchInSpanish(title)[0]);

  expect(firstIds).toEqual(topics.map(({ id }) => id));
});

test('a search during indexing covers every topic', () => {
  const { indexNextTopic, searchTopics } = createTopicSearch(topics, 'es');
  indexNextTopic();

  expect(searchTopics('mi amiga')[0]).toBe('helping-someone');
});

test('finds nothing for an unrelated word', () => {
  expect(searchInSpanish('zanahoria')).toEqual([]);
});

test('finds a topic without keywords by its body', () => {
  const { searchTopics } = createTopicSearch(directorySchema.parse(MINIMAL_DIRECTORY).topics, 'en');

  expect(searchTopics('audiencias')).toEqual(['sample-topic']);
});

test.each(['', ' ¿? ', 'v', 'me', 'me p'])('"%s" is not yet searchable', (query) => {
  expect(isSearchableQuery(query)).toBe(false);
});

test('returns only known topic ids for any text', () => {
  const topicIds = topics.map(({ id }) => id);
  const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem());

  fc.assert(
    fc.property(queries, (query) => {
      expect(topicIds).toEqual(expect.arrayContaining(searchInSpanish(query)));
    }),
    PROPERTY_OPTIONS,
  );
});
