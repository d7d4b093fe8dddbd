import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/Icon';
import type { HelpLink } from '../domain/helpLink';

const HELP_LINK_ICONS: Record<HelpLink, IconName> = {
  information: 'chatbubbles-outline',
  health: 'medkit-outline',
  protection: 'shield-checkmark-outline',
  justice: 'megaphone-outline',
  family: 'home-outline',
  non_family: 'business-outline',
};

type HelpLinkProps = { title: string; description: string; icon: IconName; onPress(): void };

/** Returns a function that gives the `ListRow` props of a link to the filtered Find Help. */
export function useHelpLinkProps(): (link: HelpLink) => HelpLinkProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (link) => ({
    title: t(`helpLinks.${link}.title`),
    description: t(`helpLinks.${link}.description`),
    icon: HELP_LINK_ICONS[link],
    onPress: () => navigation.navigate('FilteredHelp', { link }),
  });
}
