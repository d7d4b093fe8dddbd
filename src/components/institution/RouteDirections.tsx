import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Coordinates } from '../../domain/coordinates';
import type { MapPin } from '../../domain/mapPins';
import { getEffectiveMode, type TravelMode } from '../../domain/route';
import { useRouteResult } from '../../hooks/useRouteResult';
import { Card } from '../Card';
import { ProgressLine } from '../findHelp/ProgressLine';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';
import { RouteFailure } from './RouteFailure';
import { ROUTE_MAP_HEIGHT, RouteOverview } from './RouteOverview';
import { RouteSteps } from './RouteSteps';

type Props = { origin: Coordinates; destination: MapPin; mode: TravelMode; onBackToList(): void };

export function RouteDirections({ origin, destination, mode, onBackToList }: Props): ReactNode {
  const { t } = useTranslation('institution');
  const { result, retryRequest } = useRouteResult(origin, destination.coordinates, mode);

  if (result === null) {
    return (
      <Card style={styles.loadingCard}>
        <ProgressLine message={t('route.loading')} />
      </Card>
    );
  }
  if (!result.isOk) {
    return <RouteFailure error={result.error} onRetry={retryRequest} onBackToList={onBackToList} />;
  }

  const route = result.value;
  const effectiveMode = getEffectiveMode(route, mode);
  return (
    <>
      {effectiveMode !== mode && <Notice isAnnounced icon="walk" message={t('route.walkOnly')} />}
      <RouteOverview route={route} mode={effectiveMode} origin={origin} destination={destination} />
      <RouteSteps steps={route.steps} />
      <Footnote icon="time-outline">{t('route.caution')}</Footnote>
      <Footnote icon="map-outline">{t('route.streetCredit')}</Footnote>
      {effectiveMode === 'transit' && (
        <Footnote icon="bus-outline">{t('route.transitCredit')}</Footnote>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loadingCard: { minHeight: ROUTE_MAP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
