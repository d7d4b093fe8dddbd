import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { DeleteAssessmentDialog } from '../components/assessment/DeleteAssessmentDialog';
import { DraftCard } from '../components/assessment/DraftCard';
import { HistoryRow } from '../components/assessment/HistoryRow';
import { UnreadableDraftNotice } from '../components/assessment/UnreadableDraftNotice';
import { Button, type ButtonProps } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Footnote } from '../components/Footnote';
import { HeroCard } from '../components/HeroCard';
import { ListGroup } from '../components/ListGroup';
import { RecordGuard } from '../components/RecordGuard';
import { SafetyPlanRow } from '../components/safetyPlan/SafetyPlanRow';
import { Screen, screenContentStyle } from '../components/Screen';
import { Section } from '../components/Section';
import type { Assessment } from '../domain/assessment';
import { findPreviousAssessment } from '../domain/assessmentHistory';
import { useStores } from '../hooks/useAppContext';
import { useSizeClasses } from '../hooks/useSizeClasses';
import { spacing } from '../theme';

const ROW_BATCH_SIZE = 4;
const RENDERED_VIEWPORT_COUNT = 5;

export function AssessmentListScreen(): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const navigation = useNavigation();
  const { assessments, assessmentDraft } = useStores();
  const { status, data: history } = useStore(assessments);
  const { status: draftStatus, data: draft } = useStore(assessmentDraft);
  const [assessmentToDelete, setAssessmentToDelete] = useState<Assessment | null>(null);
  const { isCompact } = useSizeClasses();
  const hasHistory = history.length > 0;
  const isEmpty = status === 'ready' && !hasHistory && draft === null;
  const newCheckButton: ButtonProps = {
    variant: draft ? 'outlined' : 'primary',
    icon: 'add',
    label: t('list.newCheck'),
    onPress: () => navigation.navigate('AssessmentSetting'),
  };

  const header = (
    <>
      {draft && <DraftCard draft={draft} />}
      {draftStatus === 'unreadable' && <UnreadableDraftNotice />}
      {hasHistory && !draft && !isCompact && (
        <HeroCard title={t('list.heroTitle')} message={t('list.heroMessage')} />
      )}
      {isEmpty ? (
        <EmptyState
          icon="clipboard-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={newCheckButton}
        />
      ) : (
        <Button {...newCheckButton} />
      )}
      <ListGroup>
        <SafetyPlanRow onPress={() => navigation.navigate('SafetyPlan')} />
      </ListGroup>
      <RecordGuard store={assessments}>
        {hasHistory && <Section title={t('list.historyTitle')} />}
      </RecordGuard>
    </>
  );

  return (
    <Screen title={t('common:features.assessment')} isScrollable={false}>
      <FlatList
        data={history}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <HistoryRow
            assessment={item}
            previous={findPreviousAssessment(item, history)}
            onDelete={setAssessmentToDelete}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={[styles.header, isEmpty && styles.emptyHeader]}
        ListFooterComponent={<Footnote icon="lock-closed-outline">{t('list.privacy')}</Footnote>}
        initialNumToRender={ROW_BATCH_SIZE}
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        windowSize={RENDERED_VIEWPORT_COUNT}
        contentContainerStyle={screenContentStyle}
      />
      {assessmentToDelete && (
        <DeleteAssessmentDialog
          assessment={assessmentToDelete}
          onDismiss={() => setAssessmentToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md }, emptyHeader: { flexGrow: 1 } });
