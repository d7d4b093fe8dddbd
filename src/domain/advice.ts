import type { Assessment } from './assessment';
import type { HelpLink, ProtectionScope } from './helpLink';
import { countRiskFactors, type RiskFactor } from './riskFactors';
import type { SignId } from './signs';

export type AdviceId =
  | 'selfHarm'
  | 'strangulation'
  | 'sexualViolence'
  | 'monitoredPhone'
  | 'threats'
  | 'injuries'
  | 'separation'
  | 'controlPattern'
  | 'protectionMeasures'
  | 'stalking'
  | 'sexualHarassment'
  | 'workHarassment'
  | 'streetHarassment'
  | 'dependants'
  | 'followed';

export type Advice = {
  id: AdviceId;
  factors: readonly RiskFactor[];
  /** Defaults to 1. */
  minFactorCount?: number;
  /** Applies only when the assessment also has a sign. */
  requiresSign?: boolean;
  /** Shown above the signs, because a delay in reading it can harm her. */
  isImmediate?: boolean;
  /** `selectHelpLinks` adds protection and information. */
  purposes?: readonly ('health' | 'justice')[];
};

/** Signs whose aggressor is a partner, an ex-partner or a relative. */
const FAMILY_VIOLENCE_SIGNS: readonly SignId[] = [
  'intimidation',
  'economic_control',
  'coercive_control',
  'monitoring',
  'blackmail',
  'escalation',
  'separation',
  'physical_violence',
  'sexual_violence',
  'strangulation',
  'weapon',
  'death_threat',
  'fear_for_life',
  'partner_pursuit',
];

/** In display order. */
const ADVICE: readonly Advice[] = [
  { id: 'selfHarm', factors: ['self_harm'], isImmediate: true, purposes: ['health'] },
  { id: 'strangulation', factors: ['strangulation'], isImmediate: true, purposes: ['health'] },
  {
    id: 'sexualViolence',
    factors: ['sexual_violence', 'sexual_assault'],
    isImmediate: true,
    purposes: ['health', 'justice'],
  },
  { id: 'monitoredPhone', factors: ['monitoring'], isImmediate: true },
  {
    id: 'threats',
    factors: ['weapon', 'death_threat', 'fear_for_life', 'weapon_or_chemical', 'serious_threat'],
    purposes: ['justice'],
  },
  { id: 'injuries', factors: ['physical_violence', 'physical_attack'], purposes: ['health'] },
  { id: 'separation', factors: ['separation', 'partner_pursuit'] },
  {
    id: 'controlPattern',
    factors: ['coercive_control', 'monitoring', 'blackmail', 'escalation'],
    minFactorCount: 2,
  },
  {
    id: 'protectionMeasures',
    factors: FAMILY_VIOLENCE_SIGNS,
  },
  {
    id: 'stalking',
    factors: ['stalking', 'third_party_harassment', 'unwanted_contact'],
    purposes: ['justice'],
  },
  {
    id: 'sexualHarassment',
    factors: ['unwanted_touching', 'exposure_or_recording'],
    purposes: ['health', 'justice'],
  },
  { id: 'workHarassment', factors: ['work_harassment'], purposes: ['justice'] },
  { id: 'streetHarassment', factors: ['verbal_harassment', 'avoidance'] },
  { id: 'dependants', factors: ['private_dependants'], requiresSign: true, purposes: ['health'] },
  { id: 'followed', factors: ['followed', 'public_unsafe_route'] },
];

export function selectAdvice(assessment: Assessment): Advice[] {
  return ADVICE.filter(({ factors, minFactorCount = 1, requiresSign }) => {
    if (requiresSign && assessment.signs.length === 0) return false;
    return countRiskFactors(assessment, factors) >= minFactorCount;
  });
}

function getProtectionScopes({ signs }: Assessment): ProtectionScope[] {
  return signs
    .filter(({ id }) => id !== 'self_harm')
    .map(({ id }) =>
      FAMILY_VIOLENCE_SIGNS.some((signId) => signId === id) ? 'family' : 'non_family',
    );
}

export function selectHelpLinks(assessment: Assessment): HelpLink[] {
  const purposes = selectAdvice(assessment).flatMap((advice) => advice.purposes ?? []);
  const links = new Set<HelpLink>([...getProtectionScopes(assessment), ...purposes, 'information']);
  // `non_family` already lists the offices that take reports.
  if (links.has('non_family')) links.delete('justice');
  return [...links];
}
