import * as z from 'zod/mini';

import { EMERGENCY_NUMBER_PATTERN } from './settings';

/** Spaces, brackets, dots, dashes, and the invisible marks of a copied number. */
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** A short code such as 123 is not dialled in international form. */
const SHORT_CODE_PREFIX_PATTERN = /^\+(57)?(?=\d{3}$)/;

/** A Colombian toll-free number, 10 digits after an optional prefix, and 7 to 9 digits. */
const DIGIT_GROUP_PATTERNS = [
  /^(01)(800\d)(\d{3})(\d{3,4})$/,
  /^(\+?\d+)?(\d{3})(\d{3})(\d{4})$/,
  /^(\+?\d{3,})(\d{4})$/,
];

export type EmergencyNumberError = 'invalidCharacters' | 'invalidLength';

function normalizeEmergencyNumber(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').replace(SHORT_CODE_PREFIX_PATTERN, '');
}

/** Only adds spaces, so that she reads exactly the digits that are dialled. */
export function formatEmergencyNumber(phone: string): string {
  const match = DIGIT_GROUP_PATTERNS.map((pattern) => pattern.exec(phone)).find(Boolean);
  return match ? match.slice(1).join(' ').trim() : phone;
}

/** Outputs the dialable number. Each issue's message is an `EmergencyNumberError`. */
export const emergencyNumberFormSchema = z.object({
  emergencyNumber: z
    .string()
    .check(
      z.overwrite(normalizeEmergencyNumber),
      z.regex(/^\+?\d*$/, 'invalidCharacters' satisfies EmergencyNumberError),
      z.regex(EMERGENCY_NUMBER_PATTERN, 'invalidLength' satisfies EmergencyNumberError),
    ),
});

export type EmergencyNumberForm = z.infer<typeof emergencyNumberFormSchema>;
