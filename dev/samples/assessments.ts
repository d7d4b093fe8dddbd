import {
  ANSWER_VALUES,
  type Answer,
  type AnswerValue,
  type Assessment,
  type AssessmentSetting,
} from '../../src/domain/assessment';
import type { AssessmentDraft } from '../../src/domain/assessmentDraft';
import { getQuestions, type QuestionId } from '../../src/domain/questions';
import { createAssessment } from '../../src/domain/scoring';

/** Unlisted questions are answered `no`. */
export type AnswerOverrides = Partial<Record<QuestionId, AnswerValue>>;

const LATEST_SAMPLE_TIME = '2027-01-08T20:15:00.000Z';
const DAY_MS = 86_400_000;

export function createAnswers(
  setting: AssessmentSetting,
  overrides: AnswerOverrides = {},
): Answer[] {
  return getQuestions(setting).map(({ id }) => ({ questionId: id, value: overrides[id] ?? 'no' }));
}

/** Returns a saved assessment whose id is derived from `createdAt`. */
export function createSampleAssessment(
  setting: AssessmentSetting,
  overrides: AnswerOverrides = {},
  createdAt = LATEST_SAMPLE_TIME,
): Assessment {
  const id = `00000000-0000-4000-8000-${Date.parse(createdAt).toString(16).padStart(12, '0')}`;
  const answers = createAnswers(setting, overrides);
  return { ...createAssessment({ id, setting, answers, createdAt }), saved: true };
}

/** Returns `count` assessments of both settings and every level, one a day, newest first. */
export function createSampleAssessments(count: number): Assessment[] {
  return Array.from({ length: count }, (_, index) => {
    const setting = index % 4 === 3 ? 'public' : 'private';
    const questions = getQuestions(setting);
    const overrides = Object.fromEntries(
      questions
        .slice(0, questions.length - ((index * 7) % questions.length))
        .map(({ id }, offset) => [id, ANSWER_VALUES[(index * offset) % ANSWER_VALUES.length]]),
    );
    const createdAt = new Date(Date.parse(LATEST_SAMPLE_TIME) - index * DAY_MS).toISOString();
    return createSampleAssessment(setting, overrides, createdAt);
  });
}

/** Returns a fully answered draft, which resumes one tap away from its result. */
export function createCompleteDraft(
  setting: AssessmentSetting,
  overrides: AnswerOverrides = {},
): AssessmentDraft {
  return {
    setting,
    answers: createAnswers(setting, overrides),
    currentQuestionId: setting === 'private' ? 'private_self_harm' : 'public_sexual_violence',
    savedAt: LATEST_SAMPLE_TIME,
  };
}

const CONTROL_ANSWERS: AnswerOverrides = {
  private_intimidation: 'yes',
  private_economic_control: 'yes',
  private_coercive_control: 'yes',
  private_blackmail: 'sometimes',
  private_escalation: 'yes',
};

/** High with two new signs, low in the public setting, and medium. */
export const SAMPLE_ASSESSMENTS: Assessment[] = [
  createSampleAssessment('private', {
    ...CONTROL_ANSWERS,
    private_physical_violence: 'yes',
    private_weapon: 'yes',
  }),
  createSampleAssessment(
    'public',
    { public_verbal_harassment: 'yes', public_followed: 'sometimes' },
    '2026-12-14T13:05:00.000Z',
  ),
  createSampleAssessment('private', CONTROL_ANSWERS, '2026-11-21T02:40:00.000Z'),
];

export const SAMPLE_DRAFT: AssessmentDraft = {
  setting: 'private',
  answers: createAnswers('private', CONTROL_ANSWERS).slice(0, 3),
  currentQuestionId: 'private_monitoring',
  savedAt: LATEST_SAMPLE_TIME,
};
