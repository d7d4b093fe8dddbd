import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ListRow';

/** The link to the alert history. */
export function AlertHistoryRow(): ReactNode {
  const { t } = useTranslation('alert');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="time-outline"
      title={t('history.title')}
      description={t('history.description')}
      onPress={() => navigation.navigate('AlertHistory')}
    />
  );
}
