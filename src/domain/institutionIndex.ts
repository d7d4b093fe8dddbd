import { getValidCoordinates, type Coordinates } from './coordinates';
import type { Institution } from './directory';
import { getDistanceM } from './distance';
import { resolveCategory } from './institutionCategory';
import { createInstitutionSearch, type InstitutionSearch } from './institutionSearch';

/** An institution with the values that Find Help derives from it. */
export type InstitutionEntry = {
  institution: Institution;
  category: string | null;
  coordinates: Coordinates | null;
  /** In a straight line. Null without an origin or without `coordinates`. */
  distanceM: number | null;
};

type InstitutionIndex = InstitutionSearch & {
  /** By name, with the entries that have no coordinates last. */
  entries: InstitutionEntry[];
};

const indexCache = new WeakMap<Institution[], InstitutionIndex>();

export function createInstitutionEntry(institution: Institution): InstitutionEntry {
  return {
    institution,
    category: resolveCategory(institution),
    coordinates: getValidCoordinates(institution),
    distanceM: null,
  };
}

function addDistance(entry: InstitutionEntry, origin: Coordinates): InstitutionEntry {
  return { ...entry, distanceM: entry.coordinates && getDistanceM(origin, entry.coordinates) };
}

function buildIndex(institutions: Institution[]): InstitutionIndex {
  const collator = new Intl.Collator('es', { numeric: true });
  const entries = institutions
    .map(createInstitutionEntry)
    .sort(
      (first, second) =>
        Number(first.coordinates === null) - Number(second.coordinates === null) ||
        collator.compare(first.institution.name, second.institution.name),
    );
  return { entries, ...createInstitutionSearch(institutions) };
}

/** Builds the index once per directory, because `Intl.Collator` is slow on Hermes. */
export function getInstitutionIndex(institutions: Institution[]): InstitutionIndex {
  const index = indexCache.get(institutions) ?? buildIndex(institutions);
  indexCache.set(institutions, index);
  return index;
}

/** Entries at an equal distance, or without one, keep their order. */
export function sortByDistance(
  entries: InstitutionEntry[],
  origin: Coordinates,
): InstitutionEntry[] {
  return entries
    .map((entry) => addDistance(entry, origin))
    .sort(
      (first, second) =>
        (first.distanceM ?? Number.MAX_VALUE) - (second.distanceM ?? Number.MAX_VALUE),
    );
}
