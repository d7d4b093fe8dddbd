import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/coordinates';
import type { MapPin } from '../../domain/mapPins';
import { getEffectiveMode, type TravelMode } from '../../domain/route';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRouteResult } from '../../hooks/useRouteResult';
import { Footnote } from '../Footnote';
import { LoadingIndicator } from '../LoadingIndicator';
import { Notice } from '../Notice';
import { RouteCard } from './RouteCard';
import { RouteFailure } from './RouteFailure';
import { RouteOverview } from './RouteOverview';
import { RouteSteps } from './RouteSteps';

type Props = { origin: Coordinates; destination: MapPin; mode: TravelMode; onBackToList(): void };

export function RouteDirections({ origin, destination, mode, onBackToList }: Props): ReactNode {
  const { t } = useTranslation('institution');
  const { result, retryRequest } = useRouteResult(origin, destination.coordinates, mode);
  useAnnouncement(result === null ? t('route.loading') : null);

  if (result === null) {
    return <RouteCard mode={mode} title={t('route.loading')} map={<LoadingIndicator />} />;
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
