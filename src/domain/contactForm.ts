import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

import {
  CONTACT_PHONE_PATTERN,
  MAX_CONTACT_NAME_LENGTH,
  MAX_RELATIONSHIP_LENGTH,
  type Contact,
  type ContactDetails,
} from './contact';
import { formatContactPhone, hasUnsupportedCharacters, normalizePhone } from './contactPhone';

export type ContactFormValues = Record<keyof ContactDetails, string>;

export function getContactFormValues(contact: Contact | undefined): ContactFormValues {
  return {
    name: contact?.name ?? '',
    phone: contact ? formatContactPhone(contact.phone) : '',
    relationship: contact?.relationship ?? '',
  };
}

/** `otherContacts` excludes the contact being edited, which may keep its own number. */
export function createContactFormSchema(
  otherContacts: Contact[],
  t: TFunction<'contacts'>,
): z.ZodMiniType<ContactDetails, ContactFormValues> {
  function findPhoneError(text: string): string | null {
    if (hasUnsupportedCharacters(text)) return t('errors.phoneCharacters');
    const phone = normalizePhone(text);
    if (!CONTACT_PHONE_PATTERN.test(phone)) return t('errors.phoneLength');
    const duplicate = otherContacts.find((contact) => contact.phone === phone);
    return duplicate ? t('errors.phoneDuplicate', { name: duplicate.name }) : null;
  }

  function createTextSchema(limit: number): z.ZodMiniString<string> {
    return z.string().check(z.trim(), z.maxLength(limit, t('errors.tooLong', { limit })));
  }

  const phoneSchema = z.string().check(
    z.superRefine((text, context) => {
      const message = findPhoneError(text);
      if (message !== null) context.addIssue(message);
    }),
  );

  return z.object({
    name: createTextSchema(MAX_CONTACT_NAME_LENGTH).check(z.minLength(1, t('errors.nameRequired'))),
    phone: z.pipe(phoneSchema, z.transform(normalizePhone)),
    relationship: z.pipe(
      createTextSchema(MAX_RELATIONSHIP_LENGTH),
      z.transform((text) => text || null),
    ),
  });
}
