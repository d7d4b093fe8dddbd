import type { MapViews } from '../mapViews';
import { InstitutionMap } from './maps/InstitutionMap';
import { RouteMap } from './maps/RouteMap';

export const mapViews: MapViews = { InstitutionMap, RouteMap };
