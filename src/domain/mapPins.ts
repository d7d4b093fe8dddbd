import type { Coordinates } from './coordinates';
import { getEntryGroups, type HelpGroup } from './institutionFilter';
import type { InstitutionEntry } from './institutionIndex';

/** About 11 m. No zoom level separates institutions in one building, so they share a pin. */
const COORDINATE_DECIMAL_COUNT = 4;

export type MapPin = {
  id: string;
  coordinates: Coordinates;
  group: HelpGroup | undefined;
  entries: InstitutionEntry[];
};

/** Keeps the order of `entries`, and leaves out those without coordinates. */
export function createMapPins(entries: InstitutionEntry[]): MapPin[] {
  const pinsById = new Map<string, MapPin>();
  for (const entry of entries) {
    const { coordinates } = entry;
    if (coordinates === null) continue;
    const { lat, lon } = coordinates;
    const id = `${lat.toFixed(COORDINATE_DECIMAL_COUNT)},${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
    const pin = pinsById.get(id);
    if (pin) pin.entries.push(entry);
    else pinsById.set(id, { id, coordinates, group: getEntryGroups(entry)[0], entries: [entry] });
  }
  return [...pinsById.values()];
}

export function getPinLabel(pin: MapPin): string {
  return pin.entries.map(({ institution }) => institution.name).join(', ');
}
