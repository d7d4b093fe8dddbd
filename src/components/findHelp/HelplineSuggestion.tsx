import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { preventWrapping } from '../../domain/lineBreaks';
import { localizeRecord } from '../../domain/localizeRecord';
import type { SuggestedHelplineId } from '../../domain/suggestedHelpline';
import { useStores } from '../../hooks/useAppContext';
import { useDirectory } from '../../hooks/useDirectory';
import { useLanguage } from '../../hooks/useLanguage';
import { makeStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type BannerProps = {
  icon: IconName;
  title: string;
  description: string;
  accessibilityHint?: string;
  onPress(): void;
};

function Banner({ icon, title, description, accessibilityHint, onPress }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.banner}
    >
      <View style={styles.text}>
        <AppText variant="captionStrong" color="primary">
          {title}
        </AppText>
        <AppText variant="caption" color="textBody">
          {description}
        </AppText>
      </View>
      <View style={styles.badge}>
        <Icon name={icon} size={20} color="onPrimary" />
      </View>
    </Touchable>
  );
}

export const HelplinesLink = memo(function HelplinesLink(): ReactNode {
  const { t } = useTranslation(['findHelp', 'common']);
  const navigation = useNavigation();
  return (
    <Banner
      icon="arrow-forward"
      title={t('common:features.helplines')}
      description={t('helplinesDescription')}
      onPress={() => navigation.navigate('Helplines')}
    />
  );
});

type Props = { helplineId: SuggestedHelplineId | null };

/** Dials the helpline. When the directory lacks it, links to the list of helplines. */
export function HelplineSuggestion({ helplineId }: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const { call } = useStores();
  const language = useLanguage();
  const helpline = useDirectory()?.helplines.find(({ id }) => id === helplineId);
  if (!helplineId || !helpline) return <HelplinesLink />;

  const { name, phoneLabel } = localizeRecord(helpline, language);
  return (
    <Banner
      icon="call"
      title={name.includes(phoneLabel) ? name : `${name} · ${preventWrapping(phoneLabel)}`}
      description={t(`helplines.${helplineId}`)}
      accessibilityHint={t('callName', { name })}
      onPress={() => call.dialPhone(phoneLabel)}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
