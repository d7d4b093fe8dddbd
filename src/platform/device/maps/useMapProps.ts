import { useEffect, useMemo, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import type { default as MapView, LatLng, MapViewProps } from 'react-native-maps';

import type { Coordinates } from '../../../domain/coordinates';
import type { MapRegion } from '../../../domain/mapRegion';
import { useIsDarkMode } from '../../../theme';

export const CAMERA_ANIMATION_DURATION_MS = 250;

/** Google Maps anchors a marker at its bottom edge by default; Apple Maps centres it. */
export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Returns the props that both maps share, and moves `mapRef` when the region's values change. */
export function useMapProps(
  mapRef: RefObject<MapView | null>,
  { lat, lon, latDelta, lonDelta }: MapRegion,
): MapViewProps {
  const region = useMemo(
    () => ({ latitude: lat, longitude: lon, latitudeDelta: latDelta, longitudeDelta: lonDelta }),
    [lat, lon, latDelta, lonDelta],
  );
  const [initialRegion] = useState(region);
  useEffect(() => {
    // On mount the map has no size yet, and Google Maps throws on a camera move without one.
    if (region === initialRegion) return;
    mapRef.current?.animateToRegion(region, CAMERA_ANIMATION_DURATION_MS);
  }, [mapRef, region, initialRegion]);

  return {
    initialRegion,
    style: StyleSheet.absoluteFill,
    userInterfaceStyle: useIsDarkMode() ? 'dark' : 'light',
    // Android's toolbar opens Google Maps without the warning about its history.
    toolbarEnabled: false,
    // Only Android would centre a pressed marker by itself.
    moveOnMarkerPress: false,
    showsPointsOfInterests: false,
    pitchEnabled: false,
    rotateEnabled: false,
  };
}
