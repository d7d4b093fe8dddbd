import type { MapViews } from '../../src/platform/mapViews';
import { FakeInstitutionMap } from './map/FakeInstitutionMap';
import { FakeRouteMap } from './map/FakeRouteMap';

export const fakeMapViews: MapViews = {
  // A new region remounts the map, which discards her pan and zoom.
  InstitutionMap: (props) => <FakeInstitutionMap key={JSON.stringify(props.region)} {...props} />,
  RouteMap: FakeRouteMap,
};
