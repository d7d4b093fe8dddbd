import * as z from 'zod/mini';

import { LANGUAGES } from './language';

export const CITY_EMERGENCY_NUMBER = '123';
export const EMERGENCY_NUMBER_PATTERN = /^\+?\d{3,15}$/;
export const MAX_ALERT_TEMPLATE_LENGTH = 300;

export const settingsSchema = z.object({
  pinHash: z.nullable(z.string()),
  pinSalt: z.nullable(z.string()),
  failedAttempts: z.int(),
  lockUntil: z.nullable(z.iso.datetime()),
  discreetMode: z.boolean(),
  emergencyNumber: z.string().check(z.regex(EMERGENCY_NUMBER_PATTERN)),
  /** Empty means the default text in the current language. */
  alertTemplate: z.string().check(z.maxLength(MAX_ALERT_TEMPLATE_LENGTH)),
  onboardingDone: z.boolean(),
  directoryVersion: z.nullable(z.string()),
  directoryFetchedAt: z.nullable(z.iso.datetime()),
  /** Null follows the device's language. */
  language: z.nullable(z.enum(LANGUAGES)),
  alertOnLockScreen: z.boolean(),
  /** Whether a PIN was offered at the first saved self-check. */
  pinOfferShown: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  pinHash: null,
  pinSalt: null,
  failedAttempts: 0,
  lockUntil: null,
  discreetMode: false,
  emergencyNumber: CITY_EMERGENCY_NUMBER,
  alertTemplate: '',
  onboardingDone: false,
  directoryVersion: null,
  directoryFetchedAt: null,
  language: null,
  alertOnLockScreen: false,
  pinOfferShown: false,
};

export function hasPin(settings: Settings): boolean {
  return settings.pinHash !== null;
}
