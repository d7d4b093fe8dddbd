import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RightsTopic } from '../../domain/directory';
import { getReadingTimeMin } from '../../domain/rightsTopic';
import { makeStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { buttonStyles } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { getTopicIcon } from './rightsIcons';

type Props = { topic: RightsTopic; onOpenTopic(topicId: string): void };

/** The best topic for a situation or a search, with its summary. */
export function FeaturedTopicCard({ topic, onOpenTopic }: Props): ReactNode {
  const { t } = useTranslation('rights');
  const styles = useStyles();
  return (
    <Card onPress={() => onOpenTopic(topic.id)} style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={getTopicIcon(topic)} tone="gradient" />
        <View style={styles.title}>
          <AppText variant="subheading">{topic.title}</AppText>
          <AppText variant="caption">
            {t('topic.readingTime', { minutes: getReadingTimeMin(topic.body) })}
          </AppText>
        </View>
      </View>
      {topic.summary ? <AppText>{topic.summary}</AppText> : null}
      <View style={[buttonStyles.shape, styles.action]}>
        <AppText variant="bodyStrong" color="onPrimary" isCentered style={buttonStyles.label}>
          {t('situation.readTopic')}
        </AppText>
        <Icon name="arrow-forward" size={20} color="onPrimary" />
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: spacing.xxs },
  action: { backgroundColor: colors.primary },
}));
