import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Introduction } from '../components/assessment/Introduction';
import {
  createOpenListAction,
  createOpenResultAction,
} from '../components/assessment/navigationActions';
import { QuestionStep } from '../components/assessment/QuestionStep';
import { SaveDraftDialog } from '../components/assessment/SaveDraftDialog';
import { getAnswerValue, upsertAnswer } from '../domain/assessment';
import { restoreProgress, type QuestionnaireProgress } from '../domain/assessmentDraft';
import { getQuestions } from '../domain/questions';
import { createAssessment } from '../domain/scoring';
import { useServices, useStores } from '../hooks/useAppContext';
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation';
import type { ScreenProps } from '../navigation/routes';

const INTRODUCTION_INDEX = -1;

export function QuestionnaireScreen({
  navigation,
  route,
}: ScreenProps<'Questionnaire'>): ReactNode {
  const { setting, resumesDraft = false } = route.params;
  const { t } = useTranslation('assessment');
  const { crypto } = useServices();
  const { assessmentDraft } = useStores();
  const [initialProgress] = useState<QuestionnaireProgress>(() => {
    const draft = resumesDraft ? assessmentDraft.getState().data : null;
    return draft ? restoreProgress(draft) : { answers: [], questionIndex: INTRODUCTION_INDEX };
  });
  const [answers, setAnswers] = useState(initialProgress.answers);
  const [questionIndex, setQuestionIndex] = useState(initialProgress.questionIndex);
  const hasUnsavedAnswers = answers !== initialProgress.answers;
  const { isConfirming, openConfirmation, closeConfirmation, leaveScreen } =
    useLeaveConfirmation(hasUnsavedAnswers);
  const questions = getQuestions(setting);
  const question = questions[questionIndex];

  function showResult(): void {
    const createdAt = new Date().toISOString();
    const assessment = createAssessment({ id: crypto.generateId(), setting, answers, createdAt });
    // Otherwise a discarded result would leave its answers behind in the draft.
    if (resumesDraft) void assessmentDraft.erase();
    leaveScreen(createOpenResultAction(navigation.getState(), assessment));
  }

  function showNextStep(): void {
    if (questionIndex === questions.length - 1) showResult();
    else setQuestionIndex(questionIndex + 1);
  }

  return (
    <>
      {question ? (
        <QuestionStep
          title={t(`settings.${setting}.title`)}
          question={question}
          questionIndex={questionIndex}
          questionCount={questions.length}
          selectedValue={getAnswerValue(answers, question.id)}
          onSelect={(value) =>
            setAnswers(upsertAnswer(answers, { questionId: question.id, value }))
          }
          onPrevious={() => setQuestionIndex(questionIndex - 1)}
          onNext={showNextStep}
          onLeave={navigation.goBack}
          onSaveDraft={hasUnsavedAnswers ? openConfirmation : undefined}
        />
      ) : (
        <Introduction
          setting={setting}
          onBack={navigation.goBack}
          onStart={() => setQuestionIndex(0)}
        />
      )}
      {isConfirming && (
        <SaveDraftDialog
          draft={{ setting, answers, currentQuestionId: (question ?? questions[0]).id }}
          resumesDraft={resumesDraft}
          onLeave={() => leaveScreen(createOpenListAction())}
          onDismiss={closeConfirmation}
        />
      )}
    </>
  );
}
