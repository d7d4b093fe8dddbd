import type { MapViews } from '../mapViews';

export const mapViews: MapViews = {};
