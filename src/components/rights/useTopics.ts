import { useEffect, useMemo } from 'react';

import type { RightsTopic } from '../../domain/directory';
import { localizeRecord } from '../../domain/localizeRecord';
import { createTopicSearch, type TopicSearch } from '../../domain/topicSearch';
import { useDirectory } from '../../hooks/useDirectory';
import { useLanguage } from '../../hooks/useLanguage';

const INDEXING_INTERVAL_MS = 20;

/** Returns the topics in display order and in the current language, or null while they load. */
export function useTopics(): RightsTopic[] | null {
  const directory = useDirectory();
  const language = useLanguage();
  return useMemo(() => {
    if (directory === null) return null;
    return directory.topics
      .map((topic) => localizeRecord(topic, language))
      .sort((first, second) => first.order - second.order);
  }, [directory, language]);
}

/** Indexes one topic at a time, so that neither the screen nor a keystroke waits for the index. */
export function useTopicSearch(): TopicSearch['searchTopics'] {
  const directory = useDirectory();
  const language = useLanguage();
  const { indexNextTopic, searchTopics } = useMemo(
    () => createTopicSearch(directory?.topics ?? [], language),
    [directory, language],
  );

  useEffect(() => {
    const timer = setInterval(() => {
      if (!indexNextTopic()) clearInterval(timer);
    }, INDEXING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [indexNextTopic]);

  return searchTopics;
}
