import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AlertEventCard } from '../components/alert/AlertEventCard';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Footnote } from '../components/Footnote';
import { DeleteDialog } from '../components/overlay/DeleteDialog';
import { RecordGuard } from '../components/RecordGuard';
import { Screen, screenContentStyle } from '../components/Screen';
import { MAX_ALERT_EVENT_COUNT } from '../domain/alertEvent';
import { useStores } from '../hooks/useAppContext';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function AlertHistoryScreen({ navigation }: ScreenProps<'AlertHistory'>): ReactNode {
  const { t } = useTranslation(['alert', 'common']);
  const { alertEvents, toast } = useStores();
  const events = useStore(alertEvents, (state) => state.data);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearHistory(): Promise<void> {
    setIsConfirming(false);
    const isErased = await alertEvents.erase();
    toast.showToast(t(isErased ? 'history.cleared' : 'common:storage.deleteFailed'));
  }

  if (events.length === 0) {
    return (
      <Screen title={t('history.title')} onBack={navigation.goBack}>
        <RecordGuard store={alertEvents}>
          <EmptyState
            icon="time-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              variant: 'tonal',
              label: t('common:actions.goBack'),
              onPress: navigation.goBack,
            }}
          />
        </RecordGuard>
      </Screen>
    );
  }

  const clearButton = (
    <Button
      variant="dangerText"
      icon="trash-outline"
      label={t('history.clear')}
      onPress={() => setIsConfirming(true)}
    />
  );
  const footnotes = (
    <>
      {events.some(({ status }) => status === 'composed') && (
        <Footnote icon="chatbubble-ellipses-outline">{t('history.composedNote')}</Footnote>
      )}
      <Footnote icon="lock-closed-outline">
        {t('history.limitNote', { limit: MAX_ALERT_EVENT_COUNT })}
      </Footnote>
    </>
  );

  return (
    <Screen
      title={t('history.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={clearButton}
    >
      <FlatList
        data={events}
        renderItem={({ item }) => <AlertEventCard event={item} />}
        contentContainerStyle={screenContentStyle}
        ListFooterComponent={footnotes}
        ListFooterComponentStyle={styles.footnotes}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('history.clearTitle')}
          message={t('history.clearMessage')}
          onConfirm={clearHistory}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footnotes: { gap: spacing.md, marginTop: spacing.xs } });
