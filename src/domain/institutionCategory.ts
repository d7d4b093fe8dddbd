import type { Institution } from './directory';
import { normalizeSearchText } from './searchText';

const NAME_PATTERNS = {
  cai: /^cai\b/,
  police_station: /^estacion de policia\b/,
  comisaria_familia: /\bcomisaria\b/,
  casa_igualdad: /^casa de igualdad\b/,
  casa_justicia: /^casa de justicia\b/,
  caivas: /\bcaivas\b/,
  capiv: /\bcapiv\b/,
  uri: /\buri\b/,
};

/** `category` is optional in the directory file. Without it, an official name identifies it. */
export function resolveCategory({ category, name }: Institution): string | null {
  if (category !== null) return category;
  const normalizedName = normalizeSearchText(name);
  const match = Object.entries(NAME_PATTERNS).find(([, pattern]) => pattern.test(normalizedName));
  return match?.[0] ?? null;
}

export function isPoliceCategory(category: string | null): boolean {
  return category === 'cai' || category === 'police_station';
}
