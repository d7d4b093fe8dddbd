import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/coordinates';
import { formatDistance } from '../../domain/distance';
import type { MapPin } from '../../domain/mapPins';
import { getEnclosingRegion } from '../../domain/mapRegion';
import { formatTravelDuration, type Route, type TravelMode } from '../../domain/route';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices, useSession } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { OfflineNotice } from '../findHelp/OfflineNotice';
import { Tag, TagRow } from '../Tag';
import { RouteCard } from './RouteCard';

type Props = { route: Route; mode: TravelMode; origin: Coordinates; destination: MapPin };

export function RouteOverview({ route, mode, origin, destination }: Props): ReactNode {
  const { t } = useTranslation('institution');
  const language = useLanguage();
  const { mapViews } = useServices();
  const isConnected = useSession((session) => session.isConnected);
  const path = useMemo(() => route.geometry.map(([lon, lat]) => ({ lat, lon })), [route]);
  const rides = route.steps.flatMap((step) => step.transit ?? []);
  const duration = t('route.duration', { duration: formatTravelDuration(route.durationS) });
  const distance = t(`route.distance.${mode}`, {
    distance: formatDistance(route.distanceM, language),
  });
  useAnnouncement(`${duration}, ${distance}`);

  const map = mapViews && isConnected && (
    <mapViews.RouteMap
      region={getEnclosingRegion([origin, destination.coordinates, ...path])}
      path={path}
      origin={origin}
      destination={destination}
    />
  );

  return (
    <>
      {!isConnected && <OfflineNotice message={t('route.offlineMap')} />}
      <RouteCard
        mode={mode}
        title={duration}
        titleVariant="heading"
        description={distance}
        map={map}
      >
        {rides.length > 0 && (
          <TagRow>
            {rides.map(({ line }, index) => (
              <Tag key={index} label={t('route.ride.line', { line })} />
            ))}
          </TagRow>
        )}
      </RouteCard>
    </>
  );
}
