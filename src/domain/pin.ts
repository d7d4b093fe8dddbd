export const MIN_PIN_LENGTH = 4;
const MAX_PIN_LENGTH = 6;

/** Ignores `digit` when `pin` already has `MAX_PIN_LENGTH` digits. */
export function appendPinDigit(pin: string, digit: string): string {
  return (pin + digit).slice(0, MAX_PIN_LENGTH);
}
