import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createOpenListAction } from '../components/assessment/navigationActions';
import { ResultContent } from '../components/assessment/ResultContent';
import { SaveFailureDialog } from '../components/assessment/SaveFailureDialog';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Notice } from '../components/Notice';
import { Dialog } from '../components/overlay/Dialog';
import { PinOfferDialog } from '../components/pin/PinOfferDialog';
import { Screen } from '../components/Screen';
import { findPreviousAssessment } from '../domain/assessmentHistory';
import { useStores } from '../hooks/useAppContext';
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation';
import type { ScreenProps } from '../navigation/routes';
import type { SaveFailure, SaveOutcome } from '../store/assessmentsStore';

export function AssessmentResultScreen({
  navigation,
  route,
}: ScreenProps<'AssessmentResult'>): ReactNode {
  const { assessment } = route.params;
  const { t } = useTranslation(['result', 'common']);
  const { assessments } = useStores();
  const previous = useStore(assessments, ({ data }) => findPreviousAssessment(assessment, data));
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'saved'>('idle');
  const [saveFailure, setSaveFailure] = useState<SaveFailure | null>(null);
  const { isConfirming, openConfirmation, closeConfirmation, leaveScreen } = useLeaveConfirmation(
    !assessment.saved && saveStatus !== 'saved',
  );

  async function trackSave(pendingOutcome: Promise<SaveOutcome>): Promise<void> {
    closeConfirmation();
    setSaveFailure(null);
    setSaveStatus('saving');
    const outcome = await pendingOutcome;
    if (outcome === 'saved') {
      setSaveStatus('saved');
    } else {
      setSaveStatus('idle');
      setSaveFailure(outcome);
    }
  }

  const saveResult = (): Promise<void> => trackSave(assessments.saveAssessment(assessment));
  const openList = (): void => leaveScreen(createOpenListAction());

  function renderFooter(): ReactNode {
    if (assessment.saved) return null;
    if (saveStatus === 'saved') {
      // A toast would hide the emergency buttons.
      return (
        <>
          <Notice isAnnounced icon="lock-closed-outline" message={t('saving.done')} />
          <Button label={t('saving.openList')} onPress={openList} />
        </>
      );
    }
    return (
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common:actions.discard')}
          isDisabled={saveStatus === 'saving'}
          onPress={openConfirmation}
        />
        <Button
          label={t('common:actions.save')}
          isBusy={saveStatus === 'saving'}
          onPress={saveResult}
        />
      </ButtonRow>
    );
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack} footer={renderFooter()}>
      <ResultContent assessment={assessment} previous={previous} />
      {isConfirming && saveStatus === 'idle' && (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title={t('leave.title')}
          message={t('leave.message')}
          actions={[
            { variant: 'danger', label: t('leave.discard'), onPress: openList },
            { variant: 'outlined', label: t('leave.save'), onPress: saveResult },
          ]}
          dismissLabel={t('leave.stay')}
          onDismiss={closeConfirmation}
        />
      )}
      {saveFailure && (
        <SaveFailureDialog
          failure={saveFailure}
          onRetry={saveResult}
          onReplaceOldest={() => trackSave(assessments.replaceOldestAssessment(assessment))}
          onDismiss={() => setSaveFailure(null)}
        />
      )}
      {saveStatus === 'saved' && <PinOfferDialog />}
    </Screen>
  );
}
