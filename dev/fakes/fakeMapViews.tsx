import type { MapViews } from '../../src/platform/mapViews';

export const fakeMapViews: MapViews = {};
