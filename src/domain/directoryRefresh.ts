import type { Directory } from './directory';

const MAX_DIRECTORY_AGE_MS = 7 * 24 * 3_600_000;

/** A `fetchedAt` after `nowMs` means that the clock changed, so the age is unknown. */
export function isRefreshDue(fetchedAt: string | null, nowMs: number): boolean {
  if (fetchedAt === null) return true;
  const ageMs = nowMs - Date.parse(fetchedAt);
  return ageMs < 0 || ageMs > MAX_DIRECTORY_AGE_MS;
}

/** Returns the newer copy. A download without helplines or holidays keeps the bundled ones. */
export function selectDirectory(bundled: Directory, downloaded: Directory | undefined): Directory {
  if (!downloaded || Date.parse(bundled.updatedAt) > Date.parse(downloaded.updatedAt)) {
    return bundled;
  }
  return {
    ...downloaded,
    helplines: downloaded.helplines.length > 0 ? downloaded.helplines : bundled.helplines,
    holidays: downloaded.holidays.length > 0 ? downloaded.holidays : bundled.holidays,
  };
}
