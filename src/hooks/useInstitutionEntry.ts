import { useMemo } from 'react';

import { createInstitutionEntry, type InstitutionEntry } from '../domain/institutionIndex';
import { localizeRecord } from '../domain/localizeRecord';
import { useDirectory } from './useDirectory';
import { useLanguage } from './useLanguage';

/** Returns the localized entry, or null when a directory refresh has removed `institutionId`. */
export function useInstitutionEntry(institutionId: string): InstitutionEntry | null {
  const institutions = useDirectory()?.institutions;
  const language = useLanguage();
  return useMemo(() => {
    const institution = institutions?.find(({ id }) => id === institutionId);
    return institution ? createInstitutionEntry(localizeRecord(institution, language)) : null;
  }, [institutions, institutionId, language]);
}
