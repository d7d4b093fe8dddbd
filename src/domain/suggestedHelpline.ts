import { getEntryGroups, type InstitutionFilter } from './institutionFilter';
import type { InstitutionEntry } from './institutionIndex';

export type SuggestedHelplineId =
  'linea-123' | 'linea-122' | 'linea-purpura' | 'una-llamada-de-vida';

/** The helpline that serves the selected group without a journey. Health care has none. */
export function getFilterHelplineId({
  groups,
  protectionScope,
}: InstitutionFilter): SuggestedHelplineId | null {
  // Una Llamada de Vida takes family cases only.
  if (protectionScope === 'non_family' || groups.includes('justice')) return 'linea-122';
  if (groups.includes('protection')) return 'una-llamada-de-vida';
  if (groups.includes('information')) return 'linea-purpura';
  return groups.includes('police') ? 'linea-123' : null;
}

/** The helpline to offer for an institution that has no phone. */
export function getFallbackHelplineId(entry: InstitutionEntry): SuggestedHelplineId {
  const groups = getEntryGroups(entry);
  if (entry.category === 'comisaria_familia') return 'una-llamada-de-vida';
  if (groups.includes('police') || groups.includes('health')) return 'linea-123';
  return groups.includes('justice') ? 'linea-122' : 'linea-purpura';
}
