import type { Assessment } from './assessment';
import { countRiskFactors, type RiskFactor } from './riskFactors';

/** In default order. Step ids are stored, so they never change. */
const STEP_IDS_BY_SECTION = {
  attack: ['attack_exit', 'attack_rooms', 'attack_phone', 'attack_destination'],
  codeWord: ['code_person', 'code_word', 'code_response', 'code_neighbour'],
  leaving: ['leaving_secret', 'leaving_destination', 'leaving_transport', 'leaving_advice'],
  phone: ['phone_alternative', 'phone_accounts', 'phone_traces', 'phone_number'],
  children: ['children_safe_place', 'children_no_intervention', 'children_call'],
  bag: ['bag_documents', 'bag_money', 'bag_essentials', 'bag_orders', 'bag_storage'],
  street: ['street_places', 'street_companion', 'street_transport'],
  evidence: ['evidence_log', 'evidence_messages', 'evidence_photos', 'evidence_copies'],
} as const;

export type PlanSectionId = keyof typeof STEP_IDS_BY_SECTION;
export type PlanStepId = (typeof STEP_IDS_BY_SECTION)[PlanSectionId][number];

export type PlanSection = {
  id: PlanSectionId;
  stepIds: readonly PlanStepId[];
  /** One of her answers points to this section. */
  isPriority: boolean;
};

const SECTION_IDS = Object.keys(STEP_IDS_BY_SECTION) as PlanSectionId[];
const PUBLIC_SECTION_IDS: PlanSectionId[] = ['street', 'evidence', 'codeWord', 'phone'];

export const PLAN_STEP_IDS: readonly PlanStepId[] = Object.values(STEP_IDS_BY_SECTION).flat();

const LETHAL_FACTORS: RiskFactor[] = ['strangulation', 'weapon', 'death_threat', 'fear_for_life'];

const PRIORITY_FACTORS: Record<PlanSectionId, RiskFactor[]> = {
  attack: [...LETHAL_FACTORS, 'physical_violence', 'sexual_violence', 'escalation'],
  codeWord: [...LETHAL_FACTORS, 'physical_violence', 'coercive_control', 'self_harm', 'stalking'],
  leaving: ['separation', 'partner_pursuit'],
  phone: ['monitoring', 'unwanted_contact'],
  children: ['private_dependants'],
  bag: [...LETHAL_FACTORS, 'separation', 'economic_control'],
  street: [
    'public_unsafe_route',
    'verbal_harassment',
    'avoidance',
    'exposure_or_recording',
    'unwanted_touching',
    'followed',
    'stalking',
    'partner_pursuit',
    'weapon_or_chemical',
    'physical_attack',
    'sexual_assault',
  ],
  evidence: [
    'intimidation',
    'blackmail',
    'death_threat',
    'unwanted_contact',
    'work_harassment',
    'third_party_harassment',
    'stalking',
    'serious_threat',
  ],
};

/** Returns every section, starting with those that `assessment` points to. */
export function orderPlanSections(assessment: Assessment | null): PlanSection[] {
  const sectionIds =
    assessment?.setting === 'public'
      ? [...new Set([...PUBLIC_SECTION_IDS, ...SECTION_IDS])]
      : SECTION_IDS;
  const sections = sectionIds.map((id) => ({
    id,
    stepIds: STEP_IDS_BY_SECTION[id],
    isPriority: assessment !== null && countRiskFactors(assessment, PRIORITY_FACTORS[id]) > 0,
  }));
  return [
    ...sections.filter((section) => section.isPriority),
    ...sections.filter((section) => !section.isPriority),
  ];
}

export function countCheckedSteps(
  stepIds: readonly PlanStepId[],
  checkedStepIds: readonly string[],
): number {
  return stepIds.filter((stepId) => checkedStepIds.includes(stepId)).length;
}
