import type { RightsTopic } from './directory';
import { findTopics } from './rightsTopic';

/** The topics of each situation, most useful first. Situations are shown in this order. */
const SITUATION_TOPIC_IDS = {
  physicalViolence: [
    'protection-measures',
    'health-care',
    'shelter-and-support',
    'how-to-report',
    'keeping-evidence',
  ],
  psychologicalViolence: [
    'types-of-violence',
    'protection-measures',
    'phone-traces',
    'health-care',
  ],
  sexualViolence: [
    'after-sexual-violence',
    'pregnancy-and-ive',
    'how-to-report',
    'protection-measures',
  ],
  leavingHome: [
    'shelter-and-support',
    'protection-measures',
    'children-home-money',
    'phone-traces',
  ],
  childrenOrMoney: ['children-home-money', 'protection-measures', 'shelter-and-support'],
  digitalViolence: ['digital-violence', 'keeping-evidence', 'phone-traces', 'how-to-report'],
  streetHarassment: ['street-harassment', 'how-to-report', 'keeping-evidence'],
  workHarassment: ['work-or-study', 'keeping-evidence', 'how-to-report'],
  measureBreached: ['measure-breached', 'shelter-and-support', 'keeping-evidence', 'refused-help'],
  helpRefused: ['refused-help', 'life-free-of-violence', 'how-to-report'],
  migrant: ['migrant-women', 'health-care', 'protection-measures', 'refused-help'],
  helpingSomeone: ['helping-someone', 'types-of-violence', 'protection-measures'],
} as const;

export type SituationId = keyof typeof SITUATION_TOPIC_IDS;

export const SITUATION_IDS = Object.keys(SITUATION_TOPIC_IDS) as SituationId[];

export function getSituationTopicIds(situationId: SituationId): readonly string[] {
  return SITUATION_TOPIC_IDS[situationId];
}

/** Returns the situations that lead to at least one of `topics`. */
export function getAvailableSituationIds(topics: RightsTopic[]): SituationId[] {
  return SITUATION_IDS.filter((id) => findTopics(topics, getSituationTopicIds(id)).length > 0);
}
