import * as fc from 'fast-check';

import bundledDirectory from '../../assets/directory.json';
import { directorySchema } from '../../src/domain/directory';
import {
  getReadingTimeMin,
  getTopicHelpLinks,
  INTRODUCTORY_TOPIC_ID,
} from '../../src/domain/rightsTopic';
import {
  getAvailableSituationIds,
  getSituationTopicIds,
  SITUATION_IDS,
} from '../../src/domain/situation';
import {
  extractQuotations,
  formatInlineText,
  parseTopicLink,
  separateStepTitles,
} from '../../src/domain/topicMarkdown';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const { topics } = directorySchema.parse(bundledDirectory);
const topicIds = topics.map(({ id }) => id);

describe('the bundled directory', () => {
  test('has exactly the topics that the situations lead to', () => {
    expect(new Set(SITUATION_IDS.flatMap(getSituationTopicIds))).toEqual(new Set(topicIds));
  });

  test('has the introductory topic', () => {
    expect(topicIds).toContain(INTRODUCTORY_TOPIC_ID);
  });

  test('has only links that the app can open', () => {
    const markdown = topics.map((topic) => topic.body + topic.translations.en?.body).join('\n');
    const hrefs = Array.from(markdown.matchAll(/\]\(([^)]*)\)/g), (match) => match[1]!);

    expect(hrefs).not.toEqual([]);
    expect(hrefs.filter((href) => parseTopicLink(href) === null)).toEqual([]);
  });
});

test('a situation without any of its topics is unavailable', () => {
  const remainingTopics = topics.filter(({ id }) => id === 'migrant-women');

  expect(getAvailableSituationIds(remainingTopics)).toEqual(['migrant']);
});

test.each([
  [0, 1],
  [600, 4],
])('%d words take %d min to read', (wordCount, expectedMinutes) => {
  expect(getReadingTimeMin('palabra '.repeat(wordCount))).toBe(expectedMinutes);
});

describe('getTopicHelpLinks', () => {
  test('expands protection to its scopes', () => {
    const links = getTopicHelpLinks({
      purposes: ['protection', 'justice'],
      protectionScopes: ['family', 'non_family'],
    });

    expect(links).toEqual(['family', 'non_family', 'justice']);
  });

  test('keeps protection when the topic has no scopes', () => {
    const links = getTopicHelpLinks({ purposes: ['protection'], protectionScopes: [] });

    expect(links).toEqual(['protection']);
  });
});

describe('parseTopicLink', () => {
  test.each([
    'javascript:alert(1)',
    'http://example.org',
    'https://wa.me@example.org',
    'sms:3000000001',
    'tel:*21*3000000001#',
    'screen:unknown',
    '/relative',
  ])('rejects %s', (href) => {
    expect(parseTopicLink(href)).toBeNull();
  });

  test('reports the host that a browser would open', () => {
    const urls = fc.webUrl({ validSchemes: ['https'], withQueryParameters: true });

    fc.assert(
      fc.property(urls, (url) => {
        expect(parseTopicLink(url)).toEqual({ kind: 'web', url, host: new URL(url).hostname });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('separateStepTitles', () => {
  test.each([
    ['1. **Pide ayuda.** Es gratis.', '1. **Pide ayuda**  \n    Es gratis.'],
    ['10. **¿Y luego?** Espera.', '10. **¿Y luego?**  \n    Espera.'],
  ])('puts the title of "%s" on its own line', (markdown, expected) => {
    expect(separateStepTitles(markdown)).toBe(expected);
  });

  test('does not split a sentence that continues after the bold text', () => {
    const markdown = '1. **Pregunta por el VIH,** el virus del sida.';

    expect(separateStepTitles(markdown)).toBe(markdown);
  });
});

describe('formatInlineText', () => {
  test('joins digit groups with no-break spaces', () => {
    expect(formatInlineText('al (601) 380 8400 hoy')).toBe('al (601)\u00a0380\u00a08400 hoy');
  });

  test('changes whitespace only', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(formatInlineText(text).split(/\s+/)).toEqual(text.split(/\s+/));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('extractQuotations keeps every paragraph of a blockquote and nothing else', () => {
  expect(extractQuotations('Antes\n\n> Uno\n>\n> Dos\n\nDespués')).toBe('> Uno\n>\n> Dos');
});
