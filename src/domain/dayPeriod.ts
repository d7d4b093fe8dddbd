import { getBogotaTime } from './bogotaTime';

type DayPeriod = 'morning' | 'afternoon' | 'night';

export function getDayPeriod(timestampMs: number): DayPeriod {
  const hour = getBogotaTime(timestampMs).minuteOfDay / 60;
  if (hour < 5 || hour >= 18) return 'night';
  return hour < 12 ? 'morning' : 'afternoon';
}
