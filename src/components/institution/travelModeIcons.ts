import type { TravelMode } from '../../domain/route';
import type { IconName } from '../Icon';

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = {
  walk: 'walk',
  drive: 'car',
  transit: 'bus',
};
