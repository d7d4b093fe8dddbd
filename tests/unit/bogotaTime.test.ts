import { formatCalendarDate, formatDate, formatTime } from '../../src/domain/bogotaTime';
import { getDayPeriod } from '../../src/domain/dayPeriod';

test.each([
  ['2027-01-09T05:00:00Z', '12:00 a.m.'],
  ['2027-01-09T14:05:00Z', '9:05 a.m.'],
  ['2027-01-09T17:00:00Z', '12:00 p.m.'],
  ['2027-01-10T04:59:00Z', '11:59 p.m.'],
])('%s is %s in Bogotá', (timestamp, expected) => {
  expect(formatTime(Date.parse(timestamp))).toBe(expected);
});

test('a date follows the Bogotá day, not the UTC day', () => {
  expect(formatDate('2027-01-01T03:00:00Z', 'es')).toBe('31 dic 2026');
});

test.each([
  ['2025-06-30', '30 Jun 2025'],
  ['2025-07', 'Jul 2025'],
  ['2022', '2022'],
])('the calendar date %s reads %s', (date, expected) => {
  expect(formatCalendarDate(date, 'en')).toBe(expected);
});

test.each([
  ['02:00', 'night'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'night'],
])('the day period at %s is %s', (time, expected) => {
  expect(getDayPeriod(Date.parse(`2027-01-09T${time}:00-05:00`))).toBe(expected);
});
