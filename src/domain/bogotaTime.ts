import type { Language } from './language';

// Bogotá is UTC-5 all year. Hermes formats dates with the OS's locale data, which varies by device.
const BOGOTA_UTC_OFFSET_MS = -5 * 3_600_000;

const MONTH_NAMES: Record<Language, string[]> = {
  es: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sep', 'oct', 'nov', 'dic'],
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
};

type BogotaTime = {
  /** `YYYY-MM-DD`. */
  date: string;
  /** 0 is Sunday. */
  weekdayIndex: number;
  minuteOfDay: number;
};

export function getBogotaTime(timestampMs: number): BogotaTime {
  const shiftedDate = new Date(timestampMs + BOGOTA_UTC_OFFSET_MS);
  return {
    date: shiftedDate.toISOString().slice(0, 10),
    weekdayIndex: shiftedDate.getUTCDay(),
    minuteOfDay: shiftedDate.getUTCHours() * 60 + shiftedDate.getUTCMinutes(),
  };
}

/** Returns a 12-hour time such as `9:41 a.m.`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'a.m.' : 'p.m.'}`;
}

export function formatTime(timestampMs: number): string {
  return formatMinuteOfDay(getBogotaTime(timestampMs).minuteOfDay);
}

/** Formats `YYYY-MM-DD`, `YYYY-MM` or `YYYY` as `9 ene 2027`, `ene 2027` or `2027`. */
export function formatCalendarDate(date: string, language: Language): string {
  const [year, month, day] = date.split('-').map(Number);
  const monthName = month && MONTH_NAMES[language][month - 1];
  return [day, monthName, year].filter(Boolean).join(' ');
}

/** Formats the Bogotá date of an ISO 8601 timestamp. */
export function formatDate(isoTimestamp: string, language: Language): string {
  return formatCalendarDate(getBogotaTime(Date.parse(isoTimestamp)).date, language);
}
