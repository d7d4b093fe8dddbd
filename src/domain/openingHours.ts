import { getBogotaTime } from './bogotaTime';
import { OPENING_DAYS, type OpeningPeriod } from './directory';

const MINUTES_PER_DAY = 24 * 60;
const DAY_MS = MINUTES_PER_DAY * 60_000;
/** Today and six more days, so that a weekday's name is unambiguous. */
const CALENDAR_DAY_COUNT = 7;

type Weekday = Exclude<(typeof OPENING_DAYS)[number], 'holiday'>;

type CalendarDay = { weekday: Weekday; isHoliday: boolean };

/** One instant in Bogotá. `days` starts with today. */
export type OpeningCalendar = { minuteOfDay: number; days: CalendarDay[] };

type NextOpening = { dayOffset: number; weekday: Weekday; minuteOfDay: number };

export type OpeningStatus =
  | { kind: 'unknown' }
  /** `closingMinute` is null when the institution stays open until midnight or later. */
  | { kind: 'open'; closingMinute: number | null }
  | { kind: 'closed'; nextOpening: NextOpening | null };

type Interval = { startMinute: number; endMinute: number };

export function createOpeningCalendar(nowMs: number, holidays: string[]): OpeningCalendar {
  const days = Array.from({ length: CALENDAR_DAY_COUNT }, (_, dayOffset) => {
    const { date, weekdayIndex } = getBogotaTime(nowMs + dayOffset * DAY_MS);
    return { weekday: OPENING_DAYS[weekdayIndex] as Weekday, isHoliday: holidays.includes(date) };
  });
  return { minuteOfDay: getBogotaTime(nowMs).minuteOfDay, days };
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function mergePeriods(periods: OpeningPeriod[]): Interval[] {
  const intervals = periods
    .map(({ opens, closes }) => ({
      startMinute: parseMinuteOfDay(opens),
      endMinute: parseMinuteOfDay(closes),
    }))
    .sort((first, second) => first.startMinute - second.startMinute);

  const mergedIntervals: Interval[] = [];
  for (const interval of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMinute <= previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, interval.endMinute);
    } else {
      mergedIntervals.push(interval);
    }
  }
  return mergedIntervals;
}

/** Returns null for a holiday when `periods` list Sunday but not holidays: it may open or not. */
function getDayIntervals(periods: OpeningPeriod[], day: CalendarDay): Interval[] | null {
  const openingDay = day.isHoliday ? 'holiday' : day.weekday;
  const dayPeriods = periods.filter(({ days }) => days.includes(openingDay));
  const isUnknown =
    day.isHoliday && dayPeriods.length === 0 && periods.some(({ days }) => days.includes('sun'));
  return isUnknown ? null : mergePeriods(dayPeriods);
}

export function getOpeningStatus(
  periods: OpeningPeriod[] | null,
  { minuteOfDay, days }: OpeningCalendar,
): OpeningStatus {
  if (periods === null || periods.length === 0) return { kind: 'unknown' };

  for (const [dayOffset, day] of days.entries()) {
    const isToday = dayOffset === 0;
    const intervals = getDayIntervals(periods, day);
    if (intervals === null && isToday) return { kind: 'unknown' };
    if (intervals === null) break;

    const interval = intervals.find(({ endMinute }) => !isToday || endMinute > minuteOfDay);
    if (!interval) continue;
    const { startMinute, endMinute } = interval;
    if (isToday && startMinute <= minuteOfDay) {
      return { kind: 'open', closingMinute: endMinute < MINUTES_PER_DAY ? endMinute : null };
    }
    const nextOpening = { dayOffset, weekday: day.weekday, minuteOfDay: startMinute };
    return { kind: 'closed', nextOpening };
  }
  return { kind: 'closed', nextOpening: null };
}

export function isAlwaysOpen(periods: OpeningPeriod[] | null): boolean {
  const fullDays = (periods ?? [])
    .filter(({ opens, closes }) => opens === '00:00' && closes === '24:00')
    .flatMap(({ days }) => days);
  return OPENING_DAYS.every((day) => fullDays.includes(day));
}
