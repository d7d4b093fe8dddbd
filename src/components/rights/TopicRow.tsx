import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RightsTopic } from '../../domain/directory';
import { getReadingTimeMin } from '../../domain/rightsTopic';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { getTopicIcon } from './rightsIcons';

type RowProps = { topic: RightsTopic; onOpenTopic(topicId: string): void };
type GroupProps = { topics: RightsTopic[]; onOpenTopic(topicId: string): void };

export const TopicRow = memo(function TopicRow({ topic, onOpenTopic }: RowProps): ReactNode {
  const { t } = useTranslation('rights');
  return (
    <ListRow
      icon={getTopicIcon(topic)}
      title={topic.title}
      description={
        topic.subtitle ?? t('topic.readingTime', { minutes: getReadingTimeMin(topic.body) })
      }
      onPress={() => onOpenTopic(topic.id)}
    />
  );
});

/** Rows hold no state, so keying by index lets a search update them without remounting. */
export function TopicGroup({ topics, onOpenTopic }: GroupProps): ReactNode {
  return (
    <ListGroup>
      {topics.map((topic, index) => (
        <TopicRow key={index} topic={topic} onOpenTopic={onOpenTopic} />
      ))}
    </ListGroup>
  );
}
