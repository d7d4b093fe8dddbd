import * as z from 'zod/mini';

import { answerSchema, ASSESSMENT_SETTINGS, getAnswerValue, type Answer } from './assessment';
import { getQuestions } from './questions';

export const assessmentDraftSchema = z.object({
  setting: z.enum(ASSESSMENT_SETTINGS),
  answers: z.array(answerSchema),
  currentQuestionId: z.string(),
  savedAt: z.iso.datetime(),
});

export type AssessmentDraft = z.infer<typeof assessmentDraftSchema>;

export type QuestionnaireProgress = { answers: Answer[]; questionIndex: number };

/**
 * Resumes at the draft's question. If the questions have changed since, it drops answers to removed
 * ones and never skips an unanswered one.
 */
export function restoreProgress(draft: AssessmentDraft): QuestionnaireProgress {
  const questions = getQuestions(draft.setting);
  const answers = draft.answers.filter(({ questionId }) =>
    questions.some(({ id }) => id === questionId),
  );
  const index = questions.findIndex(
    ({ id }) => id === draft.currentQuestionId || getAnswerValue(answers, id) === null,
  );
  return { answers, questionIndex: index === -1 ? questions.length - 1 : index };
}
