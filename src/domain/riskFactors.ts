import type { Assessment } from './assessment';
import type { QuestionId } from './questions';
import type { SignId } from './signs';

/** A sign, or the id of a question that has no sign. */
export type RiskFactor = SignId | QuestionId;

/** Counts the `factors` that `assessment` answered with anything but `no`. */
export function countRiskFactors(assessment: Assessment, factors: readonly RiskFactor[]): number {
  return factors.filter(
    (factor) =>
      assessment.signs.some(({ id }) => id === factor) ||
      assessment.answers.some(({ questionId, value }) => questionId === factor && value !== 'no'),
  ).length;
}
