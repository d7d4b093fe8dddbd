import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  ClusterMarker,
  MARKER_SIZE,
  OriginMarker,
  PinMarker,
} from '../../../src/components/findHelp/MapMarkers';
import { IconButton } from '../../../src/components/IconButton';
import type { Coordinates } from '../../../src/domain/coordinates';
import { getPinLabel, type MapPin } from '../../../src/domain/mapPins';
import { getEnclosingRegion } from '../../../src/domain/mapRegion';
import type { InstitutionMapProps } from '../../../src/platform/mapViews';
import { spacing } from '../../../src/theme';
import { getMarkerStyle, MapCanvas } from './MapCanvas';
import { clusterPins, useProjection, type PinCluster } from './projection';

const BUTTON_ZOOM_FACTOR = 2;
const CLUSTER_ZOOM_FACTOR = 3;

/** `region` is read on mount only. */
export function FakeInstitutionMap(props: InstitutionMapProps): ReactNode {
  const { pins, origin, selectedPinId, onSelectPin } = props;
  const { t } = useTranslation('findHelp');
  const [region, setRegion] = useState(props.region);
  const [projection, handleLayout] = useProjection(region);

  function zoomMap(factor: number, { lat, lon }: Coordinates = region): void {
    setRegion({ lat, lon, latDelta: region.latDelta / factor, lonDelta: region.lonDelta / factor });
  }

  function selectPin({ id, coordinates }: MapPin): void {
    onSelectPin(id);
    // With no `latDelta`, the zoom level survives a change of height, as on a real map.
    const lonDelta = projection.width / projection.pixelsPerDegree;
    setRegion({ ...coordinates, latDelta: 0, lonDelta });
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setRegion((current) => ({
        ...current,
        lat: current.lat + changeY / projection.pixelsPerDegree,
        lon: current.lon - changeX / projection.pixelsPerDegree,
      })),
    );
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onSelectPin(null));

  function renderCluster(cluster: PinCluster): ReactNode {
    const [pin] = cluster.pins;
    const pinCount = cluster.pins.length;
    const isSinglePin = pinCount === 1;
    const center = getEnclosingRegion(cluster.pins.map(({ coordinates }) => coordinates));
    return (
      <Pressable
        key={pin.id}
        role="button"
        aria-label={isSinglePin ? getPinLabel(pin) : t('map.cluster', { pinCount })}
        onPress={() => (isSinglePin ? selectPin(pin) : zoomMap(CLUSTER_ZOOM_FACTOR, center))}
        style={getMarkerStyle(cluster.point)}
      >
        {isSinglePin ? (
          <PinMarker pin={pin} isSelected={pin.id === selectedPinId} />
        ) : (
          <ClusterMarker pinCount={pinCount} />
        )}
      </Pressable>
    );
  }

  const selectedPins = pins.filter(({ id }) => id === selectedPinId);
  const otherPins = pins.filter(({ id }) => id !== selectedPinId);

  return (
    <View testID="institution-map" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View>
          <MapCanvas projection={projection} />
        </View>
      </GestureDetector>
      {origin && (
        <View
          role="img"
          aria-label={t('map.origin')}
          style={getMarkerStyle(projection.toPoint(origin))}
        >
          <OriginMarker />
        </View>
      )}
      {clusterPins(otherPins, projection, MARKER_SIZE).map(renderCluster)}
      {clusterPins(selectedPins, projection, MARKER_SIZE).map(renderCluster)}
      <View style={styles.zoomButtons}>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomMap(BUTTON_ZOOM_FACTOR)} />
        <IconButton
          icon="remove"
          label="Zoom out"
          onPress={() => zoomMap(1 / BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zoomButtons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.xs,
  },
});
