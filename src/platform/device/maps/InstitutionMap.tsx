import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ClusteredMapView from 'react-native-map-clustering';
import { Marker, type default as MapView, type MapPressEvent } from 'react-native-maps';

import {
  ClusterMarker,
  MARKER_SIZE,
  OriginMarker,
  PinMarker,
} from '../../../components/findHelp/MapMarkers';
import { getPinLabel } from '../../../domain/mapPins';
import type { InstitutionMapProps } from '../../mapViews';
import { CAMERA_ANIMATION_DURATION_MS, CENTER_ANCHOR, toLatLng, useMapProps } from './useMapProps';

/** Turn off if fast zooming crashes iOS (react-native-map-clustering#292). */
const IS_CLUSTERING_ENABLED = true;
const MAX_CLUSTER_ZOOM = 16;

/** The argument of `renderCluster`, which the library types as `any`. */
type Cluster = {
  id: number;
  geometry: { coordinates: [lon: number, lat: number] };
  properties: { point_count: number };
  onPress(): void;
};

export function InstitutionMap({
  region,
  pins,
  origin,
  selectedPinId,
  onSelectPin,
}: InstitutionMapProps): ReactNode {
  const { t } = useTranslation('findHelp');
  const mapRef = useRef<MapView>(null);
  const mapProps = useMapProps(mapRef, region);

  // The library clusters direct children that have a `coordinate`, and re-indexes when they change.
  const markers = useMemo(
    () => [
      origin && (
        <Marker
          key="origin"
          {...{ cluster: false }}
          coordinate={toLatLng(origin)}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={t('map.origin')}
        >
          <OriginMarker />
        </Marker>
      ),
      ...pins.map((pin) => {
        const isSelected = pin.id === selectedPinId;
        const coordinate = toLatLng(pin.coordinates);
        return (
          <Marker
            // Android redraws a marker's bitmap only on layout, so a selection remounts it.
            key={`${pin.id} ${isSelected}`}
            {...{ cluster: !isSelected }}
            coordinate={coordinate}
            anchor={CENTER_ANCHOR}
            zIndex={isSelected ? 2 : 1}
            accessibilityLabel={getPinLabel(pin)}
            stopPropagation
            onPress={() => {
              onSelectPin(pin.id);
              mapRef.current?.animateCamera(
                { center: coordinate },
                { duration: CAMERA_ANIMATION_DURATION_MS },
              );
            }}
          >
            <PinMarker pin={pin} isSelected={isSelected} />
          </Marker>
        );
      }),
    ],
    [pins, origin, selectedPinId, onSelectPin, t],
  );

  function renderCluster({ id, geometry, properties, onPress }: Cluster): ReactNode {
    const [longitude, latitude] = geometry.coordinates;
    const pinCount = properties.point_count;
    return (
      <Marker
        key={`cluster ${id} ${pinCount}`}
        coordinate={{ latitude, longitude }}
        anchor={CENTER_ANCHOR}
        zIndex={1}
        accessibilityLabel={t('map.cluster', { pinCount })}
        onPress={onPress}
      >
        <ClusterMarker pinCount={pinCount} />
      </Marker>
    );
  }

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onSelectPin(null);
  }

  return (
    <ClusteredMapView
      {...mapProps}
      // The library passes the MapView instance, although its types declare a ref.
      mapRef={(map: unknown) => {
        mapRef.current = map as MapView | null;
      }}
      clusteringEnabled={IS_CLUSTERING_ENABLED}
      animationEnabled={false}
      spiralEnabled={false}
      radius={MARKER_SIZE}
      maxZoom={MAX_CLUSTER_ZOOM}
      renderCluster={renderCluster}
      onPress={handleMapPress}
    >
      {markers}
    </ClusteredMapView>
  );
}
