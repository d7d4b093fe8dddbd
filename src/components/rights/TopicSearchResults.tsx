import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { RightsTopic } from '../../domain/directory';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Footnote } from '../Footnote';
import { screenContentStyle } from '../Screen';
import { FeaturedTopicCard } from './FeaturedTopicCard';
import { TopicGroup } from './TopicRow';

type Props = { results: RightsTopic[]; onOpenTopic(topicId: string): void; onClear(): void };

export function TopicSearchResults({ results, onOpenTopic, onClear }: Props): ReactNode {
  const { t } = useTranslation('rights', { keyPrefix: 'search' });
  const [bestTopic, ...otherTopics] = results;
  const title = bestTopic ? t('resultCount', { count: results.length }) : t('noMatchTitle');
  useAnnouncement(title);

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [bestTopic]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenContentStyle}
    >
      {bestTopic ? (
        <>
          <AppText variant="captionStrong" color="textMuted" role="heading">
            {title}
          </AppText>
          <FeaturedTopicCard topic={bestTopic} onOpenTopic={onOpenTopic} />
          {otherTopics.length > 0 && <TopicGroup topics={otherTopics} onOpenTopic={onOpenTopic} />}
          <Footnote icon="eye-off-outline">{t('privacy')}</Footnote>
        </>
      ) : (
        <EmptyState
          icon="search-outline"
          title={title}
          message={t('noMatchMessage')}
          action={{ label: t('showAll'), onPress: onClear }}
        />
      )}
    </ScrollView>
  );
}
