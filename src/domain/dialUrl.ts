/** Keeps digits and `+` only, because formatted numbers fail on some diallers. */
export function buildDialUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}
