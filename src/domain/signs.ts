/** The types of violence of Ley 1257 de 2008, and two kinds of sign that are not an act. */
type SignType = 'physical' | 'sexual' | 'psychological' | 'economic' | 'warning' | 'health';

type SignDefinition = { type: SignType; topicId: string };

/**
 * Most serious first. Saved assessments refer to these ids, so a sign and its texts stay even when
 * its question is removed.
 */
export const SIGNS = {
  strangulation: { type: 'physical', topicId: 'health-care' },
  weapon: { type: 'physical', topicId: 'protection-measures' },
  weapon_or_chemical: { type: 'physical', topicId: 'how-to-report' },
  death_threat: { type: 'psychological', topicId: 'protection-measures' },
  serious_threat: { type: 'psychological', topicId: 'how-to-report' },
  self_harm: { type: 'health', topicId: 'health-care' },
  sexual_violence: { type: 'sexual', topicId: 'after-sexual-violence' },
  sexual_assault: { type: 'sexual', topicId: 'after-sexual-violence' },
  fear_for_life: { type: 'warning', topicId: 'shelter-and-support' },
  physical_violence: { type: 'physical', topicId: 'protection-measures' },
  physical_attack: { type: 'physical', topicId: 'how-to-report' },
  separation: { type: 'psychological', topicId: 'protection-measures' },
  partner_pursuit: { type: 'psychological', topicId: 'protection-measures' },
  stalking: { type: 'psychological', topicId: 'keeping-evidence' },
  escalation: { type: 'warning', topicId: 'protection-measures' },
  blackmail: { type: 'psychological', topicId: 'types-of-violence' },
  coercive_control: { type: 'psychological', topicId: 'types-of-violence' },
  monitoring: { type: 'psychological', topicId: 'phone-traces' },
  intimidation: { type: 'psychological', topicId: 'types-of-violence' },
  unwanted_touching: { type: 'sexual', topicId: 'street-harassment' },
  third_party_harassment: { type: 'psychological', topicId: 'keeping-evidence' },
  followed: { type: 'psychological', topicId: 'street-harassment' },
  work_harassment: { type: 'sexual', topicId: 'work-or-study' },
  exposure_or_recording: { type: 'sexual', topicId: 'street-harassment' },
  unwanted_contact: { type: 'psychological', topicId: 'digital-violence' },
  economic_control: { type: 'economic', topicId: 'children-home-money' },
  verbal_harassment: { type: 'sexual', topicId: 'street-harassment' },
  avoidance: { type: 'warning', topicId: 'life-free-of-violence' },
} satisfies Record<string, SignDefinition>;

export type SignId = keyof typeof SIGNS;

export function isSignId(id: string): id is SignId {
  return Object.hasOwn(SIGNS, id);
}

/** 0 is the most serious. */
export function getSeverityRank(signId: string): number {
  return Object.keys(SIGNS).indexOf(signId);
}
