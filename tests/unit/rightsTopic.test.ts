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
import { parseTopicLink } from '../../src/domain/topicMarkdown';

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
