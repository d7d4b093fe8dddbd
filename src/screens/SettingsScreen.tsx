import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAllDataDialog } from '../components/DeleteAllDataDialog';
import { DirectoryRefreshRow } from '../components/directory/DirectoryRefreshRow';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { ProtectionSettings } from '../components/settings/ProtectionSettings';
import { CITY_EMERGENCY_NUMBER } from '../domain/settings';
import { useEmergencyNumber } from '../hooks/useEmergencyNumber';
import { useLanguage } from '../hooks/useLanguage';
import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'privacy']);
  const language = useLanguage();
  const phone = useEmergencyNumber();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Screen title={t('common:features.settings')} onBack={navigation.goBack}>
      <Section title={t('sections.protection')}>
        <ProtectionSettings />
      </Section>
      <Section title={t('sections.general')}>
        <ListGroup>
          <ListRow
            icon="call-outline"
            title={t('emergencyNumber.title')}
            description={
              phone === CITY_EMERGENCY_NUMBER ? t('emergencyNumber.cityLine', { phone }) : phone
            }
            onPress={() => navigation.navigate('EmergencyNumber')}
          />
          <ListRow
            icon="globe-outline"
            title={t('language.title')}
            description={t(`language.names.${language}`)}
            onPress={() => navigation.navigate('Language')}
          />
        </ListGroup>
      </Section>
      <Section title={t('sections.directory')}>
        <ListGroup>
          <DirectoryRefreshRow />
        </ListGroup>
      </Section>
      <Section title={t('sections.data')}>
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy:title')}
            description={t('privacyDescription')}
            onPress={() => navigation.navigate('PrivacyStatement')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('about.title')}
            description={t('about.description')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('common:deleteAll.action')}
            description={t('deleteAllDescription')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </ListGroup>
      </Section>
      {isConfirmingDeletion && (
        <DeleteAllDataDialog onDismiss={() => setIsConfirmingDeletion(false)} />
      )}
    </Screen>
  );
}
