import { parseIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

const DEFAULT_COUNTRY = 'CO';
// The `mobile` metadata validates mobile numbers only.
const COLOMBIAN_LANDLINE_PATTERN = /^\+5760\d{8}$/;
const COLOMBIAN_GROUPS_PATTERN = /^\+57(\d{3})(\d{3})(\d{4})$/;
const UNSUPPORTED_CHARACTER_PATTERN = /[a-z,;#*/]/i;

type PhoneKind = 'mobile' | 'landline' | 'unrecognized';

/** `phone` is a result of `normalizePhone`. */
export function getPhoneKind(phone: string): PhoneKind {
  if (COLOMBIAN_LANDLINE_PATTERN.test(phone)) return 'landline';
  return parsePhoneNumberFromString(phone)?.isValid() ? 'mobile' : 'unrecognized';
}

/** Letters, dialling codes or a second number. Dropping them would silently change the number. */
export function hasUnsupportedCharacters(text: string): boolean {
  return UNSUPPORTED_CHARACTER_PATTERN.test(text);
}

/**
 * Returns E.164 when `text` has exactly one valid interpretation, and otherwise its digits. With
 * unsupported characters it returns `text`, which the contact form then rejects.
 */
export function normalizePhone(text: string): string {
  if (hasUnsupportedCharacters(text)) return text;
  const typedPhone = parseIncompletePhoneNumber(text);
  // Most countries dial 00 before a country code; Colombia dials 00 and a carrier code.
  const [phone, otherPhone] = [...new Set([typedPhone, typedPhone.replace(/^00/, '+')])]
    .map((candidate) => parsePhoneNumberFromString(candidate, DEFAULT_COUNTRY)?.number)
    .filter((candidate) => candidate !== undefined && getPhoneKind(candidate) !== 'unrecognized');
  return phone !== undefined && otherPhone === undefined ? phone : typedPhone;
}

/** Formats a Colombian number as `300 123 4567` and a foreign one with its country code. */
export function formatContactPhone(phone: string): string {
  const groups = COLOMBIAN_GROUPS_PATTERN.exec(phone);
  if (groups && getPhoneKind(phone) !== 'unrecognized') return groups.slice(1).join(' ');
  const parsedPhone = parsePhoneNumberFromString(phone);
  return parsedPhone?.number === phone ? parsedPhone.formatInternational() : phone;
}

/** Puts mobile numbers first, because some SMS apps keep only the first recipient. */
export function sortMobilesFirst(phones: string[]): string[] {
  const mobilePhones = phones.filter((phone) => getPhoneKind(phone) === 'mobile');
  return [...mobilePhones, ...phones.filter((phone) => !mobilePhones.includes(phone))];
}
