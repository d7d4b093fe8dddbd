import type { ComponentType } from 'react';

import type { Coordinates } from '../domain/coordinates';
import type { MapPin } from '../domain/mapPins';
import type { MapRegion } from '../domain/mapRegion';

export type InstitutionMapProps = {
  /** The map moves here when a value changes. In between, she pans and zooms freely. */
  region: MapRegion;
  pins: MapPin[];
  origin: Coordinates | null;
  /** This pin never joins a cluster. */
  selectedPinId: string | null;
  /** The map centres a pressed pin. A press outside every pin passes null. */
  onSelectPin(pinId: string | null): void;
};

export type RouteMapProps = {
  region: MapRegion;
  path: Coordinates[];
  origin: Coordinates;
  destination: MapPin;
};

/** Each view fills its parent. Mounting one contacts the map provider. */
export type MapViews = {
  InstitutionMap: ComponentType<InstitutionMapProps>;
  RouteMap: ComponentType<RouteMapProps>;
};
