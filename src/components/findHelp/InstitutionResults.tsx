import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { Institution } from '../../domain/directory';
import type { InstitutionFilter } from '../../domain/institutionFilter';
import type { InstitutionEntry } from '../../domain/institutionIndex';
import { getFilterHelplineId } from '../../domain/suggestedHelpline';
import { useServices, useSession } from '../../hooks/useAppContext';
import { useInstitutionResults } from '../../hooks/useInstitutionResults';
import { useOpeningCalendar } from '../../hooks/useOpeningCalendar';
import { useDeviceOriginRefresh } from '../../hooks/useOrigin';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { useTopRowsFirst } from '../../hooks/useTopRowsFirst';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { OutdatedDirectoryNotice } from '../directory/OutdatedDirectoryNotice';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';
import { screenContentStyle } from '../Screen';
import { FindHelpControls, type ResultsView } from './FindHelpControls';
import { HelplinesLink, HelplineSuggestion } from './HelplineSuggestion';
import { InstitutionCard } from './InstitutionCard';
import { NoResults } from './NoResults';
import { OfflineNotice } from './OfflineNotice';
import { ResultsMap } from './ResultsMap';
import { ResultsSummary } from './ResultsSummary';

type Props = { institutions: Institution[]; initialFilter: InstitutionFilter };

/** The cards that show below the controls. */
const VISIBLE_CARD_COUNT = 3;
const RENDER_BATCH_SIZE = 4;
const RENDER_WINDOW_SIZE = 3;
const NO_ENTRIES: InstitutionEntry[] = [];

/** Cards hold no state, so keying by index lets a filter update them in place of remounting them. */
function getEntryKey(_: InstitutionEntry, index: number): string {
  return String(index);
}

/** Says what she can get without a journey. */
function FilterAdvice({ filter }: { filter: InstitutionFilter }): ReactNode {
  const { t } = useTranslation('findHelp');
  if (filter.groups.includes('health')) {
    return <Notice icon="medkit-outline" message={t('healthAdvice')} />;
  }
  return <HelplineSuggestion helplineId={getFilterHelplineId(filter)} />;
}

/** The map replaces the rows of the same list, so the controls keep their text and their focus. */
export function InstitutionResults({ institutions, initialFilter }: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const { mapViews } = useServices();
  const isConnected = useSession((session) => session.isConnected);
  const calendar = useOpeningCalendar();
  const [filter, setFilter] = useState(initialFilter);
  const [requestedView, setRequestedView] = useState<ResultsView>('list');
  const { entries, unknownHoursCount } = useInstitutionResults(institutions, filter, calendar);
  const rows = useTopRowsFirst(entries, VISIBLE_CARD_COUNT);
  const { isShort } = useSizeClasses();
  const showsAdvice = filter.query === '' && (filter.groups.length > 0 || !isShort);
  const isMapRequested = requestedView === 'map';
  const showsMap = isMapRequested && isConnected && mapViews !== null;
  useDeviceOriginRefresh();

  function renderCard({ item }: ListRenderItemInfo<InstitutionEntry>): ReactElement {
    return <InstitutionCard entry={item} calendar={calendar} />;
  }

  const openNowChip = (
    <Chip
      icon="time-outline"
      label={t('opening.open')}
      isSelected={filter.isOpenNow}
      onPress={() => setFilter((previous) => ({ ...previous, isOpenNow: !previous.isOpenNow }))}
    />
  );

  const header = (
    <View style={styles.stack}>
      <FindHelpControls
        view={showsMap ? 'map' : 'list'}
        filter={filter}
        onChangeView={setRequestedView}
        onChangeFilter={setFilter}
      />
      {isMapRequested && !mapViews && (
        <Notice isAnnounced tone="neutral" icon="map-outline" message={t('map.unavailable')} />
      )}
      {isMapRequested && mapViews && !isConnected && <OfflineNotice message={t('map.offline')} />}
      {!showsMap && (
        <>
          {!isMapRequested && <OutdatedDirectoryNotice />}
          {showsAdvice && <FilterAdvice filter={filter} />}
          <ResultsSummary resultCount={entries.length} trailing={openNowChip} />
        </>
      )}
    </View>
  );

  const footer = (
    <View style={styles.stack}>
      {unknownHoursCount > 0 && (
        <Footnote icon="time-outline">
          {t('results.unknownHours', { count: unknownHoursCount })}
        </Footnote>
      )}
      <HelplinesLink />
    </View>
  );

  function renderMapOrEmptyState(): ReactElement {
    if (!showsMap || entries.length === 0) {
      return <NoResults filter={filter} onChangeFilter={setFilter} />;
    }
    return (
      <ResultsMap
        InstitutionMap={mapViews.InstitutionMap}
        entries={entries}
        calendar={calendar}
        filterControl={openNowChip}
      />
    );
  }

  return (
    <FlatList
      data={showsMap ? NO_ENTRIES : rows}
      keyExtractor={getEntryKey}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={renderMapOrEmptyState()}
      ListFooterComponent={showsMap ? null : footer}
      initialNumToRender={RENDER_BATCH_SIZE}
      maxToRenderPerBatch={RENDER_BATCH_SIZE}
      windowSize={RENDER_WINDOW_SIZE}
      // Android's default detaches clipped views, which blurs a text field in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
