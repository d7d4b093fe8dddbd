import { useEffect, useMemo } from 'react';

import type { Institution } from '../domain/directory';
import {
  filterEntries,
  selectOpenEntries,
  type InstitutionFilter,
  type OpenEntries,
} from '../domain/institutionFilter';
import { getInstitutionIndex, sortByDistance } from '../domain/institutionIndex';
import type { OpeningCalendar } from '../domain/openingHours';
import { useOrigin } from './useOrigin';

/** Lets the list draw first, and is shorter than opening the search field and typing. */
const SEARCH_PREPARATION_DELAY_MS = 500;

export function useInstitutionResults(
  institutions: Institution[],
  filter: InstitutionFilter,
  calendar: OpeningCalendar,
): OpenEntries {
  const origin = useOrigin();
  const { entries, findMatches, prepareSearch } = getInstitutionIndex(institutions);
  useEffect(() => {
    const timer = setTimeout(prepareSearch, SEARCH_PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [prepareSearch]);

  const sortedEntries = useMemo(
    () => (origin ? sortByDistance(entries, origin) : entries),
    [entries, origin],
  );
  return useMemo(() => {
    const matchingEntries = filterEntries(sortedEntries, filter, findMatches(filter.query));
    return filter.isOpenNow
      ? selectOpenEntries(matchingEntries, calendar)
      : { entries: matchingEntries, unknownHoursCount: 0 };
  }, [sortedEntries, filter, findMatches, calendar]);
}
