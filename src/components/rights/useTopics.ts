import { useMemo } from 'react';

import type { RightsTopic } from '../../domain/directory';
import { localizeRecord } from '../../domain/localizeRecord';
import { createTopicSearch, type SearchTopics } from '../../domain/topicSearch';
import { useDirectory } from '../../hooks/useDirectory';
import { useLanguage } from '../../hooks/useLanguage';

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

export function useTopicSearch(): SearchTopics {
  const directory = useDirectory();
  const language = useLanguage();
  return useMemo(() => createTopicSearch(directory?.topics ?? [], language), [directory, language]);
}
