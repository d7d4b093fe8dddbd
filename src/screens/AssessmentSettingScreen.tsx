import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { SettingCard } from '../components/assessment/SettingCard';
import { Footnote } from '../components/Footnote';
import { Screen } from '../components/Screen';
import { ASSESSMENT_SETTINGS } from '../domain/assessment';
import type { ScreenProps } from '../navigation/routes';

export function AssessmentSettingScreen({
  navigation,
}: ScreenProps<'AssessmentSetting'>): ReactNode {
  const { t } = useTranslation('assessment');
  return (
    <Screen title={t('list.newCheck')} onBack={navigation.goBack}>
      <AppText role="heading" variant="heading">
        {t('setting.heading')}
      </AppText>
      {ASSESSMENT_SETTINGS.map((setting) => (
        <SettingCard
          key={setting}
          setting={setting}
          onPress={() => navigation.navigate('Questionnaire', { setting })}
        />
      ))}
      <Footnote icon="information-circle-outline">{t('setting.hint')}</Footnote>
    </Screen>
  );
}
