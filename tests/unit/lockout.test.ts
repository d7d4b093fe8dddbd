import { assert, integer, property } from 'fast-check';

import {
  countAttemptsUntilLockout,
  createLockout,
  formatCountdown,
  getLockoutDurationMs,
  getRemainingLockoutMs,
} from '../../src/domain/lockout';
import { appendPinDigit } from '../../src/domain/pin';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const NOW_MS = Date.parse('2027-01-13T14:41:00Z');
const MAX_LOCKOUT_MS = 900_000;

test.each([
  [0, 0],
  [4, 0],
  [5, 30_000],
  [6, 0],
  [10, 60_000],
  [15, 120_000],
  [25, 480_000],
  [30, MAX_LOCKOUT_MS],
  [100_000, MAX_LOCKOUT_MS],
])('failed attempt %i starts a wait of %i ms', (failedAttempts, expectedMs) => {
  expect(getLockoutDurationMs(failedAttempts)).toBe(expectedMs);
});

test.each([
  [0, 30_000],
  [29_999, 1],
  [30_000, 0],
])('%i ms into the first lockout, %i ms remain', (elapsedMs, expectedMs) => {
  expect(getRemainingLockoutMs(createLockout(5, NOW_MS), NOW_MS + elapsedMs)).toBe(expectedMs);
});

test('the remaining wait is between 0 and 15 min for every attempt count and clock', () => {
  assert(
    property(integer({ min: 0, max: 500 }), integer(), (failedAttempts, clockOffsetMs) => {
      const lockout = createLockout(failedAttempts, NOW_MS);
      const remainingMs = getRemainingLockoutMs(lockout, NOW_MS + clockOffsetMs);
      expect(remainingMs).toBeGreaterThanOrEqual(0);
      expect(remainingMs).toBeLessThanOrEqual(MAX_LOCKOUT_MS);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [1, 4],
  [4, 1],
  [6, 4],
])('after %i failed attempts, %i remain until a lockout', (failedAttempts, expectedCount) => {
  expect(countAttemptsUntilLockout(failedAttempts)).toBe(expectedCount);
});

test.each([
  [1, '0:01'],
  [30_000, '0:30'],
  [59_001, '1:00'],
  [MAX_LOCKOUT_MS, '15:00'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test('a PIN ignores a seventh digit', () => {
  expect(appendPinDigit('123456', '7')).toBe('123456');
});
