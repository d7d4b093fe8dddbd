import type { AssessmentSetting } from './assessment';
import type { SignId } from './signs';

const CRITICAL_WEIGHT = 3;

// The weights are model-assigned and not validated: see docs/self-check.md.
const QUESTIONS = {
  private: [
    { id: 'private_intimidation', weight: 2, subject: 'treatment', sign: 'intimidation' },
    { id: 'private_economic_control', weight: 1, subject: 'money', sign: 'economic_control' },
    { id: 'private_coercive_control', weight: 2, subject: 'control', sign: 'coercive_control' },
    { id: 'private_monitoring', weight: 2, subject: 'phone', sign: 'monitoring' },
    { id: 'private_blackmail', weight: 2, subject: 'threats', sign: 'blackmail' },
    { id: 'private_escalation', weight: 2, subject: 'treatment', sign: 'escalation' },
    { id: 'private_separation', weight: 3, subject: 'threats', sign: 'separation' },
    { id: 'private_physical_violence', weight: 3, subject: 'body', sign: 'physical_violence' },
    { id: 'private_sexual_violence', weight: 3, subject: 'body', sign: 'sexual_violence' },
    { id: 'private_strangulation', weight: 3, subject: 'body', sign: 'strangulation' },
    { id: 'private_weapon', weight: 3, subject: 'threats', sign: 'weapon' },
    { id: 'private_death_threat', weight: 3, subject: 'threats', sign: 'death_threat' },
    { id: 'private_fear_for_life', weight: 3, subject: 'feelings', sign: 'fear_for_life' },
    { id: 'private_dependants', weight: 0, subject: 'people', sign: null },
    { id: 'private_self_harm', weight: 0, subject: 'feelings', sign: 'self_harm' },
  ],
  public: [
    { id: 'public_unsafe_route', weight: 0, subject: 'street', sign: null },
    { id: 'public_verbal_harassment', weight: 1, subject: 'street', sign: 'verbal_harassment' },
    { id: 'public_avoidance', weight: 1, subject: 'feelings', sign: 'avoidance' },
    {
      id: 'public_exposure_or_recording',
      weight: 2,
      subject: 'body',
      sign: 'exposure_or_recording',
    },
    { id: 'public_unwanted_touching', weight: 2, subject: 'body', sign: 'unwanted_touching' },
    { id: 'public_followed', weight: 2, subject: 'street', sign: 'followed' },
    { id: 'public_unwanted_contact', weight: 2, subject: 'phone', sign: 'unwanted_contact' },
    { id: 'public_work_harassment', weight: 2, subject: 'work', sign: 'work_harassment' },
    {
      id: 'public_third_party_harassment',
      weight: 2,
      subject: 'people',
      sign: 'third_party_harassment',
    },
    { id: 'public_stalking', weight: 3, subject: 'control', sign: 'stalking' },
    { id: 'public_partner_pursuit', weight: 3, subject: 'control', sign: 'partner_pursuit' },
    { id: 'public_threat', weight: 3, subject: 'threats', sign: 'serious_threat' },
    { id: 'public_weapon', weight: 3, subject: 'threats', sign: 'weapon_or_chemical' },
    { id: 'public_physical_attack', weight: 3, subject: 'body', sign: 'physical_attack' },
    { id: 'public_sexual_violence', weight: 3, subject: 'body', sign: 'sexual_assault' },
  ],
} as const;

type BundledQuestion = (typeof QUESTIONS)[AssessmentSetting][number];

export type QuestionId = BundledQuestion['id'];
export type QuestionSubject = BundledQuestion['subject'];

/** Its texts are in the `questions` namespace, under `id`. */
export type Question = {
  id: QuestionId;
  weight: 0 | 1 | 2 | 3;
  subject: QuestionSubject;
  /** Null for a question that only selects advice. */
  sign: SignId | null;
};

export function getQuestions(setting: AssessmentSetting): readonly [Question, ...Question[]] {
  return QUESTIONS[setting];
}

/** Its middle option reads "I am not sure" instead of "Sometimes". */
export function isCriticalQuestion(question: Question): boolean {
  return question.weight === CRITICAL_WEIGHT;
}

/** Any answer but `no` is an urgent sign. */
export function isUrgentQuestion(question: Question): boolean {
  return isCriticalQuestion(question) || question.sign === 'self_harm';
}

/** Stalking is the one critical question that asks about repetition. */
export function isSingleEventQuestion(question: Question): boolean {
  return isCriticalQuestion(question) && question.sign !== 'stalking';
}
