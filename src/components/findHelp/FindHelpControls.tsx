import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InstitutionFilter } from '../../domain/institutionFilter';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { FilterChips, type FilterSetter } from './FilterChips';
import { OriginControl } from './OriginControl';

export type ResultsView = 'list' | 'map';

type Props = {
  view: ResultsView;
  filter: InstitutionFilter;
  onChangeView(view: ResultsView): void;
  onChangeFilter: FilterSetter;
};

const ViewToggle = memo(function ViewToggle({
  view,
  onChangeView,
}: Pick<Props, 'view' | 'onChangeView'>): ReactNode {
  const { t } = useTranslation('findHelp');
  return (
    <View style={styles.viewToggle}>
      <SegmentedControl
        label={t('views.label')}
        options={[
          { value: 'list', label: t('views.list'), icon: 'list' },
          { value: 'map', label: t('views.map'), icon: 'map-outline' },
        ]}
        value={view}
        onChange={onChangeView}
      />
    </View>
  );
});

export function FindHelpControls({ view, filter, onChangeView, onChangeFilter }: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const [isSearching, setIsSearching] = useState(false);
  const { isCompact } = useSizeClasses();
  // On a compact screen, the origin control would leave too little room for the map.
  const showsOrigin = !isSearching && (view === 'list' || !isCompact);

  function setQuery(query: string): void {
    onChangeFilter((previous) => ({ ...previous, query }));
  }

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    if (isSearching) setQuery('');
  }

  return (
    <>
      <View style={styles.toolbar}>
        <ViewToggle view={view} onChangeView={onChangeView} />
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={t(isSearching ? 'search.close' : 'search.label')}
          onPress={toggleSearch}
        />
      </View>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={filter.query}
          onChangeText={setQuery}
        />
      )}
      {showsOrigin && <OriginControl relation="near" />}
      <FilterChips
        groups={filter.groups}
        protectionScope={filter.protectionScope}
        onChange={onChangeFilter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  viewToggle: { flex: 1 },
});
