import {
  getHelpLinkFilter,
  PROTECTION_SCOPE_CATEGORIES,
  type HelpLink,
  type ProtectionScope,
} from './helpLink';
import { isPoliceCategory } from './institutionCategory';
import type { InstitutionEntry } from './institutionIndex';
import type { SearchMatches } from './institutionSearch';
import { getOpeningStatus, type OpeningCalendar } from './openingHours';
import { PURPOSES } from './purpose';

export const HELP_GROUPS = [...PURPOSES, 'police'] as const;

/** A filter chip: a purpose, or the police, who have none. */
export type HelpGroup = (typeof HELP_GROUPS)[number];

export type InstitutionFilter = {
  groups: HelpGroup[];
  protectionScope: ProtectionScope | null;
  isOpenNow: boolean;
  query: string;
};

export const EMPTY_FILTER: InstitutionFilter = {
  groups: [],
  protectionScope: null,
  isOpenNow: false,
  query: '',
};

export function createLinkFilter(link: HelpLink): InstitutionFilter {
  const { purposes, protectionScope } = getHelpLinkFilter(link);
  return { ...EMPTY_FILTER, groups: purposes, protectionScope };
}

/** Selects `group` alone, or deselects it. A protection scope ends with the link's selection. */
export function toggleGroup(filter: InstitutionFilter, group: HelpGroup): InstitutionFilter {
  const groups = filter.groups.includes(group)
    ? filter.groups.filter((selectedGroup) => selectedGroup !== group)
    : [group];
  return { ...filter, groups, protectionScope: null };
}

export function getEntryGroups({ institution, category }: InstitutionEntry): HelpGroup[] {
  return isPoliceCategory(category) ? ['police', ...institution.purposes] : institution.purposes;
}

function matchesScope(entry: InstitutionEntry, scope: ProtectionScope | null): boolean {
  if (scope === null || entry.category === null) return true;
  return PROTECTION_SCOPE_CATEGORIES[scope].includes(entry.category);
}

/** Applies the groups, the protection scope and the matches of the filter's query. */
export function filterEntries(
  entries: InstitutionEntry[],
  { groups, protectionScope }: InstitutionFilter,
  searchMatches: SearchMatches | null,
): InstitutionEntry[] {
  return entries.filter((entry) => {
    const { id, purposes } = entry.institution;
    if (searchMatches && !searchMatches.has(id)) return false;
    if (groups.length > 0) {
      const matchesGroup = getEntryGroups(entry).some((group) => groups.includes(group));
      return matchesGroup && matchesScope(entry, protectionScope);
    }
    // Police posts outnumber every other institution, and they issue no protection measures.
    const isPoliceOnly = isPoliceCategory(entry.category) && purposes.length === 0;
    return !isPoliceOnly || searchMatches?.get(id) === 'name';
  });
}

export type OpenEntries = {
  entries: InstitutionEntry[];
  /** Entries that were left out although they may be open. */
  unknownHoursCount: number;
};

export function selectOpenEntries(
  entries: InstitutionEntry[],
  calendar: OpeningCalendar,
): OpenEntries {
  const result: OpenEntries = { entries: [], unknownHoursCount: 0 };
  for (const entry of entries) {
    const { kind } = getOpeningStatus(entry.institution.openingPeriods, calendar);
    if (kind === 'open') result.entries.push(entry);
    if (kind === 'unknown') result.unknownHoursCount += 1;
  }
  return result;
}
