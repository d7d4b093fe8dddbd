import * as z from 'zod/mini';

export const MAX_CONTACT_COUNT = 10;
export const MAX_CONTACT_NAME_LENGTH = 60;
export const MAX_RELATIONSHIP_LENGTH = 30;
/** E.164, or the digits as typed when they fit no numbering plan. */
export const CONTACT_PHONE_PATTERN = /^\+?\d{7,15}$/;

export const contactSchema = z.object({
  id: z.string(),
  name: z.string().check(z.minLength(1), z.maxLength(MAX_CONTACT_NAME_LENGTH)),
  phone: z.string().check(z.regex(CONTACT_PHONE_PATTERN)),
  relationship: z.nullable(z.string().check(z.maxLength(MAX_RELATIONSHIP_LENGTH))),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Contact = z.infer<typeof contactSchema>;

/** The fields that the contact form edits. */
export type ContactDetails = Pick<Contact, 'name' | 'phone' | 'relationship'>;
