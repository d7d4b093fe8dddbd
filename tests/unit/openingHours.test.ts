import * as fc from 'fast-check';

import { ALL_HOURS, OFFICE_HOURS } from '../../dev/samples/institutions';
import { OPENING_DAYS, type OpeningPeriod } from '../../src/domain/directory';
import {
  createOpeningCalendar,
  getOpeningStatus,
  isAlwaysOpen,
} from '../../src/domain/openingHours';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const HOLIDAY_MONDAY = '2027-01-11';
const MINUTE_MS = 60_000;
const SUNDAY_AND_MONDAY: OpeningPeriod[] = [
  { days: ['sun', 'mon'], opens: '07:00', closes: '16:00' },
];

function getStatusAtMs(periods: OpeningPeriod[] | null, nowMs: number) {
  return getOpeningStatus(periods, createOpeningCalendar(nowMs, [HOLIDAY_MONDAY]));
}

function getStatusAt(periods: OpeningPeriod[] | null, bogotaTime: string) {
  return getStatusAtMs(periods, Date.parse(`${bogotaTime}:00-05:00`));
}

test.each([
  ['06:59', 'closed'],
  ['07:00', 'open'],
  ['15:59', 'open'],
  ['16:00', 'closed'],
])('office hours at %s on a Wednesday are %s', (time, expected) => {
  expect(getStatusAt(OFFICE_HOURS, `2027-01-13T${time}`).kind).toBe(expected);
});

test('uses the weekday of Bogotá when UTC is already on Saturday', () => {
  const periods: OpeningPeriod[] = [{ days: ['fri'], opens: '07:00', closes: '23:00' }];
  expect(getStatusAt(periods, '2027-01-15T22:00').kind).toBe('open');
});

test.each([[null], [[]]])('periods of %j are unknown', (periods) => {
  expect(getStatusAt(periods, '2027-01-13T10:00')).toEqual({ kind: 'unknown' });
});

test('a weekday office is closed on a holiday', () => {
  expect(getStatusAt(OFFICE_HOURS, `${HOLIDAY_MONDAY}T10:00`).kind).toBe('closed');
});

test('a period that lists holidays is open on a holiday', () => {
  expect(getStatusAt(ALL_HOURS, `${HOLIDAY_MONDAY}T02:00`).kind).toBe('open');
});

test('a holiday is unknown when the periods list Sunday but not holidays', () => {
  expect(getStatusAt(SUNDAY_AND_MONDAY, `${HOLIDAY_MONDAY}T10:00`).kind).toBe('unknown');
});

test('the next opening skips a weekend and a holiday', () => {
  expect(getStatusAt(OFFICE_HOURS, '2027-01-08T17:00')).toEqual({
    kind: 'closed',
    nextOpening: { dayOffset: 4, weekday: 'tue', minuteOfDay: 7 * 60 },
  });
});

test('gives no next opening across a day of unknown status', () => {
  expect(getStatusAt(SUNDAY_AND_MONDAY, '2027-01-10T17:00')).toEqual({
    kind: 'closed',
    nextOpening: null,
  });
});

test('adjoining periods close at the end of the later one', () => {
  const periods: OpeningPeriod[] = [
    { days: ['wed'], opens: '16:00', closes: '23:00' },
    ...OFFICE_HOURS,
  ];
  expect(getStatusAt(periods, '2027-01-13T10:00')).toEqual({
    kind: 'open',
    closingMinute: 23 * 60,
  });
});

test('24 hours on every weekday is not always open without holidays', () => {
  const days = OPENING_DAYS.filter((day) => day !== 'holiday');
  expect(isAlwaysOpen([{ days, opens: '00:00', closes: '24:00' }])).toBe(false);
});

describe('for any periods and instant', () => {
  const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
  const periodArbitrary = fc
    .tuple(
      fc.subarray([...OPENING_DAYS], { minLength: 1 }),
      fc.uniqueArray(fc.integer({ min: 0, max: 24 }), { minLength: 2, maxLength: 2 }),
    )
    .map(([days, hours]) => ({
      days,
      opens: formatHour(Math.min(...hours)),
      closes: formatHour(Math.max(...hours)),
    }));
  const instantArbitrary = fc
    .integer({ min: 0, max: 14 * 24 * 60 })
    .map((minuteCount) => Date.parse('2027-01-04T00:00:00Z') + minuteCount * MINUTE_MS);

  function checkProperty(assertProperty: (periods: OpeningPeriod[], nowMs: number) => void) {
    const periodsArbitrary = fc.array(periodArbitrary, { minLength: 1, maxLength: 4 });
    fc.assert(fc.property(periodsArbitrary, instantArbitrary, assertProperty), PROPERTY_OPTIONS);
  }

  test('is open exactly when a period covers the time in the America/Bogota zone', () => {
    checkProperty((periods, nowMs) => {
      const timeZone = 'America/Bogota';
      const [date, time] = new Date(nowMs)
        .toLocaleString('sv', { timeZone })
        .slice(0, 16)
        .split(' ');
      const weekday = new Date(nowMs).toLocaleString('en', { timeZone, weekday: 'short' });
      const day = date === HOLIDAY_MONDAY ? 'holiday' : weekday.toLowerCase();
      const expected = periods.some(
        ({ days, opens, closes }) =>
          days.some((name) => name === day) && opens <= time! && time! < closes,
      );
      expect(getStatusAtMs(periods, nowMs).kind === 'open').toBe(expected);
    });
  });

  test('turns from closed to open at the announced opening', () => {
    checkProperty((periods, nowMs) => {
      const status = getStatusAtMs(periods, nowMs);
      fc.pre(status.kind === 'closed' && status.nextOpening !== null);
      const { dayOffset, minuteOfDay } = status.nextOpening;
      const midnightMs = nowMs - createOpeningCalendar(nowMs, []).minuteOfDay * MINUTE_MS;
      const openingMs = midnightMs + (dayOffset * 24 * 60 + minuteOfDay) * MINUTE_MS;
      expect(getStatusAtMs(periods, openingMs - MINUTE_MS).kind).toBe('closed');
      expect(getStatusAtMs(periods, openingMs).kind).toBe('open');
    });
  });
});
