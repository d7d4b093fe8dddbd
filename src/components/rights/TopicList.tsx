import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { RightsTopic } from '../../domain/directory';
import { INTRODUCTORY_TOPIC_ID } from '../../domain/rightsTopic';
import { getAvailableSituationIds } from '../../domain/situation';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles, radii, spacing } from '../../theme';
import { OutdatedDirectoryNotice } from '../directory/OutdatedDirectoryNotice';
import { HeroCard } from '../HeroCard';
import { screenContentStyle } from '../Screen';
import { Section } from '../Section';
import { SituationGrid } from './SituationGrid';
import { TopicRow } from './TopicRow';

type Props = { topics: RightsTopic[]; onOpenTopic(topicId: string): void };

const INITIAL_ROW_COUNT = 5;

function TopicListHeader({ topics, onOpenTopic }: Props): ReactNode {
  const { t } = useTranslation('rights');
  const situationIds = getAvailableSituationIds(topics);
  const { hasLargeText } = useSizeClasses();
  const showsIntroduction = !hasLargeText && topics.some(({ id }) => id === INTRODUCTORY_TOPIC_ID);
  return (
    <View style={useStyles().header}>
      <OutdatedDirectoryNotice />
      {showsIntroduction && (
        <HeroCard
          overline={t('startHere')}
          title={t('heroTitle')}
          onPress={() => onOpenTopic(INTRODUCTORY_TOPIC_ID)}
        />
      )}
      {situationIds.length > 0 && (
        <Section title={t('situationsTitle')}>
          <SituationGrid situationIds={situationIds} />
        </Section>
      )}
      <Section title={t('topicsTitle')} />
    </View>
  );
}

/** The introduction, the situations and every topic. Its rows join into one card. */
export const TopicList = memo(function TopicList({ topics, onOpenTopic }: Props): ReactNode {
  const styles = useStyles();
  const lastIndex = topics.length - 1;
  return (
    <FlatList
      data={topics}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenContentStyle, styles.content]}
      ListHeaderComponent={<TopicListHeader topics={topics} onOpenTopic={onOpenTopic} />}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === lastIndex && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider bold style={styles.divider} />}
          <TopicRow topic={item} onOpenTopic={onOpenTopic} />
        </View>
      )}
    />
  );
});

const useStyles = makeStyles((colors) => ({
  content: { gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.lg },
}));
