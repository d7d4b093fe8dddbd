import type { RightsTopic } from '../../domain/directory';
import type { SituationId } from '../../domain/situation';
import { isIconName, type IconName } from '../Icon';

export const SITUATION_ICONS: Record<SituationId, IconName> = {
  physicalViolence: 'hand-left-outline',
  psychologicalViolence: 'eye-outline',
  sexualViolence: 'medkit-outline',
  leavingHome: 'walk-outline',
  childrenOrMoney: 'wallet-outline',
  digitalViolence: 'images-outline',
  streetHarassment: 'bus-outline',
  workHarassment: 'briefcase-outline',
  measureBreached: 'shield-outline',
  helpRefused: 'megaphone-outline',
  migrant: 'earth-outline',
  helpingSomeone: 'people-outline',
};

export function getTopicIcon({ icon }: RightsTopic): IconName {
  return icon !== null && isIconName(icon) ? icon : 'book-outline';
}
