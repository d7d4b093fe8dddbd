import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../components/Footnote';
import { HeroCard } from '../components/HeroCard';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { DataCredits } from '../components/settings/DataCredits';
import { useServices } from '../hooks/useAppContext';
import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useServices();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <HeroCard
        overline={t('about.version', { version: appVersion })}
        title={t('common:appName')}
        message={t('about.tagline')}
      />
      <Notice
        message={t('about.disclaimer')}
        action={{
          label: t('common:features.helplines'),
          onPress: () => navigation.navigate('Helplines'),
        }}
      />
      <DataCredits />
      <Footnote icon="information-circle-outline">{t('about.note')}</Footnote>
    </Screen>
  );
}
