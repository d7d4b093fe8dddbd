import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Polyline } from 'react-native-svg';

import { OriginMarker, PinMarker } from '../../../src/components/findHelp/MapMarkers';
import type { RouteMapProps } from '../../../src/platform/mapViews';
import { useColors } from '../../../src/theme';
import { getMarkerStyle, MapCanvas } from './MapCanvas';
import { useProjection } from './projection';

export function FakeRouteMap({ region, path, origin, destination }: RouteMapProps): ReactNode {
  const { t } = useTranslation('findHelp');
  const colors = useColors();
  const [projection, handleLayout] = useProjection(region);
  const points = path
    .map(projection.toPoint)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');

  return (
    <View
      role="img"
      aria-label={t('map.route')}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      <MapCanvas projection={projection}>
        <G strokeLinecap="round" strokeLinejoin="round">
          <Polyline points={points} fill="none" stroke={colors.surface} strokeWidth={10} />
          <Polyline
            testID="route-line"
            points={points}
            fill="none"
            stroke={colors.primary}
            strokeWidth={5}
          />
        </G>
      </MapCanvas>
      <View style={getMarkerStyle(projection.toPoint(origin))}>
        <OriginMarker />
      </View>
      <View style={getMarkerStyle(projection.toPoint(destination.coordinates))}>
        <PinMarker pin={destination} isSelected />
      </View>
    </View>
  );
}
