import { formatContactPhone, normalizePhone } from './contactPhone';

/** Groups a number that is plain digits, and keeps any other as its publisher wrote it. */
export function formatInstitutionPhone(phone: string): string {
  return /^\+?\d+$/.test(phone) ? formatContactPhone(normalizePhone(phone)) : phone;
}
