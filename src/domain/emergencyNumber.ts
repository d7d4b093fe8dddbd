import * as z from 'zod/mini';

import { EMERGENCY_NUMBER_PATTERN } from './settings';

/** Spaces, brackets, dots, dashes, and the invisible marks of a copied number. */
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** A short code such as 123 is not dialled in international form. */
const SHORT_CODE_PREFIX_PATTERN = /^\+(57)?(?=\d{3}$)/;

export type EmergencyNumberError = 'invalidCharacters' | 'invalidLength';

export function normalizeEmergencyNumber(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').replace(SHORT_CODE_PREFIX_PATTERN, '');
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
