import type { RightsTopic } from './directory';
import type { HelpLink } from './helpLink';

export const INTRODUCTORY_TOPIC_ID = 'life-free-of-violence';

/** A slow pace, for a reader with primary schooling. */
const WORDS_PER_MINUTE = 150;

export function getReadingTimeMin(body: string): number {
  return Math.max(1, Math.round(body.split(/\s+/).length / WORDS_PER_MINUTE));
}

/** One link per purpose; protection gives one per authority when the topic names its scopes. */
export function getTopicHelpLinks({
  purposes,
  protectionScopes,
}: Pick<RightsTopic, 'purposes' | 'protectionScopes'>): HelpLink[] {
  return purposes.flatMap<HelpLink>((purpose) =>
    purpose === 'protection' && protectionScopes.length > 0 ? protectionScopes : purpose,
  );
}

/** Keeps the order of `topicIds`, and skips those that the directory no longer has. */
export function findTopics(topics: RightsTopic[], topicIds: readonly string[]): RightsTopic[] {
  return topicIds.flatMap((topicId) => topics.find(({ id }) => id === topicId) ?? []);
}
