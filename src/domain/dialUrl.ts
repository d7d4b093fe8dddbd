const FIRST_NUMBER_PATTERN = /\+?[\s(]*\d[\d\s().\-–]*/;

/**
 * Keeps the digits and `+` of the first number in `phone`, because formatted numbers fail on some
 * diallers and an extension's digits would make another number.
 */
export function buildDialUrl(phone: string): string {
  const [firstNumber = ''] = FIRST_NUMBER_PATTERN.exec(phone) ?? [];
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}
