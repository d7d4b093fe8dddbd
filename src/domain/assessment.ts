import * as z from 'zod/mini';

export const ASSESSMENT_SETTINGS = ['private', 'public'] as const;
export const ANSWER_VALUES = ['yes', 'sometimes', 'no'] as const;
export const RISK_LEVELS = ['low', 'medium', 'high'] as const;

/** This many of the largest assessments stay under Android's 2 MB limit for one stored value. */
export const MAX_SAVED_ASSESSMENTS = 600;

export const answerSchema = z.object({ questionId: z.string(), value: z.enum(ANSWER_VALUES) });

const detectedSignSchema = z.object({
  id: z.string(),
  isUrgent: z.boolean(),
  /** She answered "I am not sure". */
  isUncertain: z.boolean(),
});

/** The level, urgency and signs are stored, so later changes to the questions do not alter them. */
export const assessmentSchema = z.object({
  id: z.string(),
  setting: z.enum(ASSESSMENT_SETTINGS),
  answers: z.array(answerSchema),
  score: z.int(),
  maxScore: z.int(),
  level: z.enum(RISK_LEVELS),
  criticalFlag: z.boolean(),
  hasUrgentSign: z.boolean(),
  /** Most serious first. */
  signs: z.array(detectedSignSchema),
  createdAt: z.iso.datetime(),
  saved: z.boolean(),
});

export type AssessmentSetting = (typeof ASSESSMENT_SETTINGS)[number];
export type AnswerValue = (typeof ANSWER_VALUES)[number];
export type RiskLevel = (typeof RISK_LEVELS)[number];
export type Answer = z.infer<typeof answerSchema>;
export type DetectedSign = z.infer<typeof detectedSignSchema>;
export type Assessment = z.infer<typeof assessmentSchema>;

/** `urgent` is a low or medium level with an urgent sign. */
type ResultKind = 'noSigns' | 'urgent' | RiskLevel;

export function getResultKind({ level, hasUrgentSign, signs }: Assessment): ResultKind {
  if (level === 'high') return 'high';
  if (hasUrgentSign) return 'urgent';
  return signs.length === 0 ? 'noSigns' : level;
}

export function needsEmergencyActions({ level, hasUrgentSign }: Assessment): boolean {
  return level === 'high' || hasUrgentSign;
}

export function getAnswerValue(answers: readonly Answer[], questionId: string): AnswerValue | null {
  return answers.find((answer) => answer.questionId === questionId)?.value ?? null;
}

export function upsertAnswer(answers: readonly Answer[], answer: Answer): Answer[] {
  return [...answers.filter(({ questionId }) => questionId !== answer.questionId), answer];
}
