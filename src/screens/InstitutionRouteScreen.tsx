import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { OpeningTag } from '../components/findHelp/InstitutionTags';
import { OriginControl } from '../components/findHelp/OriginControl';
import { MapsAppLink } from '../components/institution/MapsAppLink';
import { MissingInstitution } from '../components/institution/MissingInstitution';
import { RouteDirections } from '../components/institution/RouteDirections';
import { TRAVEL_MODE_ICONS } from '../components/institution/travelModeIcons';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { createMapPins } from '../domain/mapPins';
import { TRAVEL_MODES, type TravelMode } from '../domain/route';
import { useInstitutionEntry } from '../hooks/useInstitutionEntry';
import { useOpeningCalendar } from '../hooks/useOpeningCalendar';
import { useOrigin } from '../hooks/useOrigin';
import { useSizeClasses } from '../hooks/useSizeClasses';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

/** This screen and the institution's detail. */
const SCREEN_COUNT_ABOVE_LIST = 2;

/** Does not refresh her position: on the way, without mobile data, she would lose the steps. */
export function InstitutionRouteScreen({
  navigation,
  route,
}: ScreenProps<'InstitutionRoute'>): ReactNode {
  const { t } = useTranslation('institution');
  const { isShort } = useSizeClasses();
  const origin = useOrigin();
  const calendar = useOpeningCalendar();
  const entry = useInstitutionEntry(route.params.institutionId);
  const [mode, setMode] = useState<TravelMode>('walk');
  const [destination] = entry ? createMapPins([entry]) : [];
  if (!entry || !destination) return <MissingInstitution />;

  const { name, address, openingPeriods } = entry.institution;
  return (
    <Screen title={t('route.title')} onBack={navigation.goBack}>
      <View style={styles.destination}>
        <AppText variant={isShort ? 'subheading' : 'heading'} role="heading">
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" style={styles.address}>
            {address}
          </AppText>
          <OpeningTag periods={openingPeriods} calendar={calendar} />
        </View>
      </View>
      <OriginControl relation="from" />
      {origin ? (
        <>
          <SegmentedControl<TravelMode>
            label={t('route.modeLabel')}
            options={TRAVEL_MODES.map((value) => ({
              value,
              label: t(`route.modes.${value}`),
              icon: TRAVEL_MODE_ICONS[value],
            }))}
            value={mode}
            onChange={setMode}
          />
          <RouteDirections
            origin={origin}
            destination={destination}
            mode={mode}
            onBackToList={() => navigation.pop(SCREEN_COUNT_ABOVE_LIST)}
          />
        </>
      ) : (
        <EmptyState
          icon="navigate-outline"
          title={t('route.noOrigin.title')}
          message={t('route.noOrigin.message')}
        />
      )}
      <MapsAppLink entry={entry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  destination: { gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  address: { flexShrink: 1 },
});
