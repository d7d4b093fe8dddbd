import { useMemo } from 'react';

import { createOpeningCalendar, type OpeningCalendar } from '../domain/openingHours';
import { useCurrentTimeMs } from './useCurrentTime';
import { useDirectory } from './useDirectory';

const MINUTE_MS = 60_000;
const REFRESH_INTERVAL_MS = 20_000;

/** The returned object changes once a minute. */
export function useOpeningCalendar(): OpeningCalendar {
  const holidays = useDirectory()?.holidays;
  const nowMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  const minuteStartMs = nowMs - (nowMs % MINUTE_MS);
  return useMemo(
    () => createOpeningCalendar(minuteStartMs, holidays ?? []),
    [minuteStartMs, holidays],
  );
}
