import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { LoadingIndicator } from '../LoadingIndicator';
import { Screen } from '../Screen';

/** Replaces a screen whose topic is still loading or is not in the directory. */
export function MissingTopic({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useTranslation(['rights', 'common']);
  const navigation = useNavigation();
  return (
    <Screen title={t('common:features.rights')} onBack={navigation.goBack}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <EmptyState
          isError
          isArtworkOptional={false}
          icon="book-outline"
          title={t('topic.missingTitle')}
          message={t('topic.missingMessage')}
          action={{
            label: t('search.showAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Rights' }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
