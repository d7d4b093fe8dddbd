import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../components/Footnote';
import { HelpLinkGroup } from '../components/rights/HelpLinkGroup';
import { MissingTopic } from '../components/rights/MissingTopic';
import { TopicActions } from '../components/rights/TopicActions';
import { TopicBody } from '../components/rights/TopicBody';
import { TopicHeader } from '../components/rights/TopicHeader';
import { TopicGroup } from '../components/rights/TopicRow';
import { TopicSources } from '../components/rights/TopicSources';
import { useTopics } from '../components/rights/useTopics';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { findTopics, getTopicHelpLinks } from '../domain/rightsTopic';
import { extractQuotations } from '../domain/topicMarkdown';
import type { ScreenProps } from '../navigation/routes';

export function RightsTopicScreen({ navigation, route }: ScreenProps<'RightsTopic'>): ReactNode {
  const { t } = useTranslation(['rights', 'common']);
  const topics = useTopics();
  // The transition starts with the title and summary, without waiting for the markdown.
  const showsBody = useDeferredValue(true, false);
  const topic = topics?.find(({ id }) => id === route.params.topicId);
  if (!topics || !topic) return <MissingTopic isLoading={topics === null} />;

  const helpLinks = getTopicHelpLinks(topic);
  const quotationMarkdown = extractQuotations(topic.body);
  const hasActions = helpLinks.length > 0 || quotationMarkdown !== '';
  const relatedTopics = findTopics(topics, topic.relatedTopicIds);

  return (
    <Screen
      title={t('common:features.rights')}
      onBack={navigation.goBack}
      footer={
        hasActions && <TopicActions helpLinks={helpLinks} quotationMarkdown={quotationMarkdown} />
      }
    >
      <TopicHeader topic={topic} />
      {showsBody && (
        <>
          <TopicBody markdown={topic.body} />
          {helpLinks.length > 0 && (
            <Section title={t('topic.whereToGo')}>
              <HelpLinkGroup links={helpLinks} />
            </Section>
          )}
          {relatedTopics.length > 0 && (
            <Section title={t('topic.related')}>
              <TopicGroup
                topics={relatedTopics}
                onOpenTopic={(topicId) => navigation.push('RightsTopic', { topicId })}
              />
            </Section>
          )}
          <TopicSources topic={topic} />
          <Footnote icon="information-circle-outline">{t('topic.disclaimer')}</Footnote>
        </>
      )}
    </Screen>
  );
}
