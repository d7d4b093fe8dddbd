import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { HelplineCard } from '../components/helplines/HelplineCard';
import { HelplineSources } from '../components/helplines/HelplineSources';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { Notice } from '../components/Notice';
import { Screen, screenContentStyle } from '../components/Screen';
import { localizeRecord } from '../domain/localizeRecord';
import { useDirectory } from '../hooks/useDirectory';
import { useEmergencyCall } from '../hooks/useEmergencyCall';
import { useLanguage } from '../hooks/useLanguage';
import type { ScreenProps } from '../navigation/routes';

const INITIAL_CARD_COUNT = 3;

export function HelplinesScreen({ navigation }: ScreenProps<'Helplines'>): ReactNode {
  const { t } = useTranslation(['directory', 'common']);
  const directory = useDirectory();
  const language = useLanguage();
  const emergencyCall = useEmergencyCall();
  const helplines = useMemo(
    () =>
      directory?.helplines
        .map((helpline) => localizeRecord(helpline, language))
        .sort((first, second) => first.order - second.order),
    [directory, language],
  );

  return (
    <Screen title={t('common:features.helplines')} onBack={navigation.goBack} isScrollable={false}>
      {helplines ? (
        <FlatList
          data={helplines}
          initialNumToRender={INITIAL_CARD_COUNT}
          contentContainerStyle={screenContentStyle}
          renderItem={({ item }) => <HelplineCard helpline={item} />}
          ListHeaderComponent={
            helplines.length > 0 ? (
              <Notice icon="eye-outline" message={t('helplines.traces')} />
            ) : null
          }
          ListFooterComponent={<HelplineSources helplines={helplines} />}
          ListEmptyComponent={
            <EmptyState
              icon="call-outline"
              title={t('helplines.emptyTitle')}
              message={t('helplines.emptyMessage')}
              action={{
                variant: 'danger',
                icon: 'call',
                label: emergencyCall.label,
                onPress: emergencyCall.openConfirmSheet,
              }}
            />
          }
        />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
