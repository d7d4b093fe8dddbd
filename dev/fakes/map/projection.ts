import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Coordinates } from '../../../src/domain/coordinates';
import type { MapPin } from '../../../src/domain/mapPins';
import type { MapRegion } from '../../../src/domain/mapRegion';

export type Point = { x: number; y: number };

export type Projection = {
  width: number;
  height: number;
  pixelsPerDegree: number;
  toPoint(coordinates: Coordinates): Point;
};

export type PinCluster = { point: Point; pins: [MapPin, ...MapPin[]] };

/** Jest sends no layout event. */
const DEFAULT_SIZE = { width: 390, height: 440 };

/** An equirectangular projection, which is close enough at Bogotá's latitude. */
export function useProjection(region: MapRegion): [Projection, (event: LayoutChangeEvent) => void] {
  const [{ width, height }, setSize] = useState(DEFAULT_SIZE);
  const pixelsPerDegree = Math.min(width / region.lonDelta, height / region.latDelta);
  const toPoint = ({ lat, lon }: Coordinates): Point => ({
    x: width / 2 + (lon - region.lon) * pixelsPerDegree,
    y: height / 2 - (lat - region.lat) * pixelsPerDegree,
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another has no size in a browser.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return [{ width, height, pixelsPerDegree, toPoint }, handleLayout];
}

/** Adds each visible pin to the first cluster within `radiusPx`. */
export function clusterPins(
  pins: MapPin[],
  projection: Projection,
  radiusPx: number,
): PinCluster[] {
  const clusters: PinCluster[] = [];
  for (const pin of pins) {
    const { x, y } = projection.toPoint(pin.coordinates);
    if (x < 0 || y < 0 || x > projection.width || y > projection.height) continue;
    const cluster = clusters.find(({ point }) => Math.hypot(point.x - x, point.y - y) < radiusPx);
    if (cluster) cluster.pins.push(pin);
    else clusters.push({ point: { x, y }, pins: [pin] });
  }
  return clusters;
}
