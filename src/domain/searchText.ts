export const MAX_SEARCH_QUERY_LENGTH = 100;

/** Lower-cases `text` and removes its accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
