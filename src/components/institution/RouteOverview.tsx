import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../../domain/coordinates';
import { formatDistance } from '../../domain/distance';
import type { MapPin } from '../../domain/mapPins';
import { getEnclosingRegion } from '../../domain/mapRegion';
import { formatTravelDuration, type Route, type TravelMode } from '../../domain/route';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices, useSession } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { makeStyles } from '../../theme';
import { Card } from '../Card';
import { OfflineNotice } from '../findHelp/OfflineNotice';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { Tag, TagRow } from '../Tag';
import { TRAVEL_MODE_ICONS } from './travelModeIcons';

type Props = { route: Route; mode: TravelMode; origin: Coordinates; destination: MapPin };

export const ROUTE_MAP_HEIGHT = 250;

export function RouteOverview({ route, mode, origin, destination }: Props): ReactNode {
  const { t } = useTranslation('institution');
  const styles = useStyles();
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

  return (
    <>
      {!isConnected && <OfflineNotice message={t('route.offlineMap')} />}
      <Card style={styles.card}>
        <ListRow
          leading={<IconBadge tone="gradient" icon={TRAVEL_MODE_ICONS[mode]} />}
          title={duration}
          titleVariant="heading"
          description={distance}
        >
          {rides.length > 0 && (
            <TagRow>
              {rides.map(({ line }, index) => (
                <Tag key={index} label={t('route.ride.line', { line })} />
              ))}
            </TagRow>
          )}
        </ListRow>
        {mapViews && isConnected && (
          <View style={styles.map}>
            <mapViews.RouteMap
              region={getEnclosingRegion([origin, destination.coordinates, ...path])}
              path={path}
              origin={origin}
              destination={destination}
            />
          </View>
        )}
      </Card>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: ROUTE_MAP_HEIGHT, overflow: 'hidden', backgroundColor: colors.neutralContainer },
}));
