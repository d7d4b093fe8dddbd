import type { Helpline } from './directory';

/** Used while the directory loads, and if a downloaded directory omits one of these lines. */
const FALLBACK_PHONE_LABELS = {
  'linea-123': '123',
  'linea-106': '106',
  'linea-141': '141',
  'linea-purpura': '01 8000 112 137',
};

export type ReferencedHelplineId = keyof typeof FALLBACK_PHONE_LABELS;

export function isReferencedHelplineId(text: string): text is ReferencedHelplineId {
  return Object.hasOwn(FALLBACK_PHONE_LABELS, text);
}

/** Prefers `helplines`, so that a number can be corrected without an app release. */
export function getHelplinePhoneLabel(
  helplineId: ReferencedHelplineId,
  helplines: readonly Pick<Helpline, 'id' | 'phoneLabel'>[],
): string {
  const helpline = helplines.find(({ id }) => id === helplineId);
  return helpline?.phoneLabel ?? FALLBACK_PHONE_LABELS[helplineId];
}
