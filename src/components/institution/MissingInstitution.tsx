import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export function MissingInstitution(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const navigation = useNavigation();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <EmptyState
        icon="business-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
