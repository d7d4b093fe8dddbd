import { formatCoordinates } from './coordinates';
import type { InstitutionEntry } from './institutionIndex';

const URL_PREFIXES = { android: 'geo:0,0?q=', ios: 'https://maps.apple.com/?daddr=' };

/** Holds neither her origin nor the institution's name, because the maps app keeps a history. */
export function buildMapsAppUrl(
  { coordinates, institution }: InstitutionEntry,
  operatingSystem: keyof typeof URL_PREFIXES,
): string {
  const destination = coordinates
    ? formatCoordinates(coordinates)
    : encodeURIComponent(`${institution.address}, Bogotá`);
  return URL_PREFIXES[operatingSystem] + destination;
}
