import { useNavigation, useNavigationState } from '@react-navigation/native';
import { Activity, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LoadingIndicator } from '../components/LoadingIndicator';
import { TopicList } from '../components/rights/TopicList';
import { TopicSearchResults } from '../components/rights/TopicSearchResults';
import { useTopics, useTopicSearch } from '../components/rights/useTopics';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { findTopics } from '../domain/rightsTopic';
import { isSearchableQuery, MAX_RESULT_COUNT } from '../domain/topicSearch';
import { makeStyles, spacing } from '../theme';

export function RightsScreen(): ReactNode {
  const { t } = useTranslation(['rights', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const topics = useTopics();
  const searchTopics = useTopicSearch();

  // The query survives opening a result, and is discarded when she selects another tab.
  const [query, setQuery] = useState('');
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Rights');
  if (!isSelectedTab && query !== '') setQuery('');

  const results =
    topics && isSearchableQuery(query) ? findTopics(topics, searchTopics(query)) : null;

  function openTopic(topicId: string): void {
    Keyboard.dismiss();
    navigation.navigate('RightsTopic', { topicId });
  }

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
      <View style={styles.body}>
        {/* The results cover the list, which keeps its views and its scroll position. */}
        <View aria-hidden={results !== null} collapsable={false} style={styles.body}>
          {topics ? <TopicList topics={topics} onOpenTopic={openTopic} /> : <LoadingIndicator />}
        </View>
        {/* Rendered ahead with other topics, so that the first search only updates the rows. */}
        <Activity mode={results ? 'visible' : 'hidden'}>
          <View aria-hidden={results === null} style={styles.results}>
            <TopicSearchResults
              results={results ?? topics?.slice(0, MAX_RESULT_COUNT) ?? []}
              onOpenTopic={openTopic}
              onClear={() => setQuery('')}
            />
          </View>
        </Activity>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  body: { flex: 1 },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
