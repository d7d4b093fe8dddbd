import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LoadingIndicator } from '../components/LoadingIndicator';
import { TopicList } from '../components/rights/TopicList';
import { TopicSearchResults } from '../components/rights/TopicSearchResults';
import { useTopics, useTopicSearch } from '../components/rights/useTopics';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { findTopics } from '../domain/rightsTopic';
import { isSearchableQuery } from '../domain/topicSearch';
import { usePreviousFrameValue } from '../hooks/usePreviousFrameValue';
import { spacing } from '../theme';

export function RightsScreen(): ReactNode {
  const { t } = useTranslation(['rights', 'common']);
  const navigation = useNavigation();
  const topics = useTopics();
  const searchTopics = useTopicSearch();

  // The query survives opening a result, and is discarded when she selects another tab.
  const [query, setQuery] = useState('');
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Rights');
  if (!isSelectedTab && query !== '') setQuery('');

  // The field shows each keystroke in the first frame, and the results follow in the next.
  const appliedQuery = usePreviousFrameValue(query);
  const results = useMemo(() => {
    if (topics === null || !isSearchableQuery(appliedQuery)) return null;
    return findTopics(topics, searchTopics(appliedQuery));
  }, [topics, searchTopics, appliedQuery]);

  const openTopic = useCallback(
    (topicId: string) => {
      Keyboard.dismiss();
      navigation.navigate('RightsTopic', { topicId });
    },
    [navigation],
  );

  return (
    <Screen title={t('common:features.rights')} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {topics === null && <LoadingIndicator />}
      {topics && (
        <View style={results ? styles.hidden : styles.list}>
          <TopicList topics={topics} onOpenTopic={openTopic} />
        </View>
      )}
      {results && (
        <TopicSearchResults
          results={results}
          onOpenTopic={openTopic}
          onClear={() => setQuery('')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  list: { flex: 1 },
  hidden: { display: 'none' },
});
