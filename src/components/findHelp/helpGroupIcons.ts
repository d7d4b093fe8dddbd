import type { HelpGroup } from '../../domain/institutionFilter';
import type { IconName } from '../Icon';

const HELP_GROUP_ICONS: Record<HelpGroup, IconName> = {
  information: 'chatbubbles',
  health: 'medkit',
  protection: 'shield-checkmark',
  justice: 'megaphone',
  police: 'shield-half',
};

export function getHelpGroupIcon(group: HelpGroup | undefined): IconName {
  return group ? HELP_GROUP_ICONS[group] : 'business';
}
