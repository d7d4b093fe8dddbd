import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { EmergencyCallButton } from '../components/call/EmergencyCallButton';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { FeaturedTopicCard } from '../components/rights/FeaturedTopicCard';
import { MissingTopic } from '../components/rights/MissingTopic';
import { TopicGroup } from '../components/rights/TopicRow';
import { useTopics } from '../components/rights/useTopics';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { findTopics } from '../domain/rightsTopic';
import { getSituationTopicIds } from '../domain/situation';
import type { ScreenProps } from '../navigation/routes';

export function RightsSituationScreen({
  navigation,
  route,
}: ScreenProps<'RightsSituation'>): ReactNode {
  const { t } = useTranslation(['rights', 'common']);
  const { situationId } = route.params;
  const topics = useTopics();
  const [firstTopic, ...otherTopics] = findTopics(topics ?? [], getSituationTopicIds(situationId));
  if (!firstTopic) return <MissingTopic isLoading={topics === null} />;

  const openTopic = (topicId: string): void => navigation.navigate('RightsTopic', { topicId });

  return (
    <Screen title={t('common:features.rights')} onBack={navigation.goBack}>
      <AppText variant="title" role="heading">
        {t(`situations.${situationId}.title`)}
      </AppText>
      <AppText>{t(`situations.${situationId}.message`)}</AppText>
      <FeaturedTopicCard topic={firstTopic} onOpenTopic={openTopic} />
      <Section title={t('situation.inDanger')}>
        <EmergencyCallButton />
      </Section>
      {otherTopics.length > 0 && (
        <Section title={t('situation.otherTopics')}>
          <TopicGroup topics={otherTopics} onOpenTopic={openTopic} />
        </Section>
      )}
      <Section title={t('situation.talkTitle')}>
        <ListGroup>
          <ListRow
            icon="chatbubbles-outline"
            title={t('common:features.helplines')}
            description={t('situation.helplinesDescription')}
            onPress={() => navigation.navigate('Helplines')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
