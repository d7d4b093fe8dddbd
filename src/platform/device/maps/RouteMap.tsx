import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { OriginMarker, PinMarker } from '../../../components/findHelp/MapMarkers';
import { getPinLabel } from '../../../domain/mapPins';
import { useColors } from '../../../theme';
import type { RouteMapProps } from '../../mapViews';
import { CENTER_ANCHOR, toLatLng, useMapProps } from './useMapProps';

export function RouteMap({ region, path, origin, destination }: RouteMapProps): ReactNode {
  const { t } = useTranslation('findHelp');
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const mapProps = useMapProps(mapRef, region);
  const coordinates = useMemo(() => path.map(toLatLng), [path]);

  return (
    <MapView {...mapProps} ref={mapRef} accessibilityLabel={t('map.route')}>
      <Polyline coordinates={coordinates} strokeColor={colors.primary} strokeWidth={5} />
      <Marker
        coordinate={toLatLng(origin)}
        anchor={CENTER_ANCHOR}
        accessibilityLabel={t('map.origin')}
      >
        <OriginMarker />
      </Marker>
      <Marker
        coordinate={toLatLng(destination.coordinates)}
        anchor={CENTER_ANCHOR}
        accessibilityLabel={getPinLabel(destination)}
      >
        <PinMarker pin={destination} isSelected />
      </Marker>
    </MapView>
  );
}
