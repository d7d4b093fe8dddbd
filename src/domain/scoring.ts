import {
  getAnswerValue,
  type Answer,
  type AnswerValue,
  type Assessment,
  type DetectedSign,
  type RiskLevel,
} from './assessment';
import { getQuestions, isCriticalQuestion, isUrgentQuestion, type Question } from './questions';
import { getSeverityRank } from './signs';

const MEDIUM_RATIO_THRESHOLD = 0.25;
const HIGH_RATIO_THRESHOLD = 0.55;

type Score = Pick<Assessment, 'score' | 'maxScore' | 'level' | 'criticalFlag'>;
type AssessmentInput = Pick<Assessment, 'id' | 'setting' | 'answers' | 'createdAt'>;

function requireAnswerValue(answers: readonly Answer[], question: Question): AnswerValue {
  const value = getAnswerValue(answers, question.id);
  if (value === null) throw new Error(`answers has no entry for questionId ${question.id}`);
  return value;
}

function getPoints(weight: number, value: AnswerValue): number {
  return { yes: weight, sometimes: Math.floor(weight / 2), no: 0 }[value];
}

/** A `maxScore` of 0 is low. */
export function getLevelForScore(score: number, maxScore: number): RiskLevel {
  const ratio = maxScore === 0 ? 0 : score / maxScore;
  if (ratio < MEDIUM_RATIO_THRESHOLD) return 'low';
  return ratio < HIGH_RATIO_THRESHOLD ? 'medium' : 'high';
}

/** Throws when one of `questions` has no answer. */
export function scoreAnswers(questions: readonly Question[], answers: readonly Answer[]): Score {
  let score = 0;
  let maxScore = 0;
  let criticalFlag = false;
  for (const question of questions) {
    const value = requireAnswerValue(answers, question);
    score += getPoints(question.weight, value);
    maxScore += question.weight;
    if (isCriticalQuestion(question) && value === 'yes') criticalFlag = true;
  }
  const level = criticalFlag ? 'high' : getLevelForScore(score, maxScore);
  return { score, maxScore, level, criticalFlag };
}

/** Selects by answer, not by points: `sometimes` on weight 1 scores 0 and is still a sign. */
function detectSigns(questions: readonly Question[], answers: readonly Answer[]): DetectedSign[] {
  const signs: DetectedSign[] = [];
  for (const question of questions) {
    const value = requireAnswerValue(answers, question);
    if (question.sign === null || value === 'no') continue;
    signs.push({
      id: question.sign,
      isUrgent: isUrgentQuestion(question),
      isUncertain: isCriticalQuestion(question) && value === 'sometimes',
    });
  }
  return signs.sort((first, second) => getSeverityRank(first.id) - getSeverityRank(second.id));
}

/** Returns an unsaved assessment. Throws when a question of `input.setting` has no answer. */
export function createAssessment(input: AssessmentInput): Assessment {
  const questions = getQuestions(input.setting);
  const signs = detectSigns(questions, input.answers);
  return {
    ...input,
    ...scoreAnswers(questions, input.answers),
    signs,
    hasUrgentSign: signs.some((sign) => sign.isUrgent),
    saved: false,
  };
}
