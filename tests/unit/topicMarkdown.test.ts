import * as fc from 'fast-check';

import {
  extractQuotations,
  formatInlineText,
  parseTopicLink,
  separateStepTitles,
} from '../../src/domain/topicMarkdown';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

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
