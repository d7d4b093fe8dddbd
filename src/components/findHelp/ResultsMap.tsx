import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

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
  /** Floats over the top of the map while no pin is selected. */
  filterControl: ReactNode;
};

/** A selected pin's cards go below the map, where they cover neither it nor the provider's logo. */
export function ResultsMap({ InstitutionMap, entries, calendar, filterControl }: Props): ReactNode {
  const styles = useStyles();
  const origin = useOrigin();
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const pins = useMemo(() => createMapPins(entries), [entries]);
  const points = pins.map((pin) => pin.coordinates);
  const selectedPin = pins.find(({ id }) => id === selectedPinId);
  useAnnouncement(selectedPin ? getPinLabel(selectedPin) : null);

  return (
    <View style={styles.container}>
      <View style={[styles.map, selectedPin && styles.mapAboveCards]}>
        <InstitutionMap
          region={getResultsRegion(points, origin)}
          pins={pins}
          origin={origin}
          selectedPinId={selectedPinId}
          onSelectPin={setSelectedPinId}
        />
        {!selectedPin && <View style={styles.filterControl}>{filterControl}</View>}
      </View>
      {selectedPin && (
        <View style={styles.cards}>
          {selectedPin.entries.map((entry) => (
            <InstitutionCard key={entry.institution.id} entry={entry} calendar={calendar} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The negative margins cancel the padding of `screenContentStyle`.
  container: { flexGrow: 1, marginHorizontal: -spacing.lg, marginBottom: -spacing.xxxl },
  map: {
    flexGrow: 1,
    minHeight: 240,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.neutralContainer,
  },
  mapAboveCards: { minHeight: 88, borderBottomWidth: 1 },
  filterControl: { position: 'absolute', top: spacing.sm, left: spacing.lg },
  cards: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
}));
