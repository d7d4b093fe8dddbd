import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { InstitutionEntry } from '../../domain/institutionIndex';
import { createMapPins, getPinLabel } from '../../domain/mapPins';
import { getResultsRegion } from '../../domain/mapRegion';
import type { OpeningCalendar } from '../../domain/openingHours';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOrigin } from '../../hooks/useOrigin';
import type { InstitutionMapProps } from '../../platform/mapViews';
import { makeStyles, spacing } from '../../theme';
import { InstitutionCard } from './InstitutionCard';

type Props = {
  InstitutionMap: ComponentType<InstitutionMapProps>;
  entries: InstitutionEntry[];
  calendar: OpeningCalendar;
  /** Floats over the top of the map. */
  filterControl: ReactNode;
};

const MIN_MAP_HEIGHT = 240;

export function ResultsMap({ InstitutionMap, entries, calendar, filterControl }: Props): ReactNode {
  const styles = useStyles();
  const origin = useOrigin();
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const pins = useMemo(() => createMapPins(entries), [entries]);
  const points = pins.map((pin) => pin.coordinates);
  const selectedPin = pins.find(({ id }) => id === selectedPinId);
  useAnnouncement(selectedPin ? getPinLabel(selectedPin) : null);

  return (
    <View style={styles.map}>
      <InstitutionMap
        region={getResultsRegion(points, origin)}
        pins={pins}
        origin={origin}
        selectedPinId={selectedPinId}
        onSelectPin={setSelectedPinId}
      />
      <View style={styles.filterControl}>{filterControl}</View>
      {selectedPin && (
        <ScrollView
          nestedScrollEnabled
          style={styles.cards}
          contentContainerStyle={styles.cardList}
        >
          {selectedPin.entries.map((entry) => (
            <InstitutionCard key={entry.institution.id} entry={entry} calendar={calendar} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The negative margins cancel the padding of `screenContentStyle`.
  map: {
    flexGrow: 1,
    minHeight: MIN_MAP_HEIGHT,
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.xxxl,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.neutralContainer,
  },
  filterControl: { position: 'absolute', top: spacing.sm, left: spacing.lg },
  // The bottom offset keeps the map provider's logo visible.
  cards: { position: 'absolute', right: 0, bottom: spacing.xxxl, left: 0, maxHeight: '66%' },
  cardList: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
