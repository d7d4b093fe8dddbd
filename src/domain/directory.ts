import * as z from 'zod/mini';

import { PURPOSES } from './purpose';

export const OPENING_DAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'holiday'] as const;

const requiredText = z.string().check(z.minLength(1));
const optionalText = z._default(z.nullable(z.string()), null);
const textList = z._default(z.array(z.string()), []);
const purposes = z.array(z.enum(PURPOSES));
const source = z._default(z.nullable(z.object({ name: z.string(), date: optionalText })), null);
// An institution with an unusable coordinate is still listed.
const coordinate = z.catch(z.nullable(z.number()), null);

const openingPeriodSchema = z.object({
  days: z.array(z.enum(OPENING_DAYS)),
  opens: z.string().check(z.regex(/^\d\d:\d\d$/)),
  closes: z.string().check(z.regex(/^\d\d:\d\d$/)),
});

const institutionText = z.object({ hours: optionalText, services: textList });

const institutionSchema = z.extend(institutionText, {
  id: requiredText,
  name: requiredText,
  purposes,
  address: z.string(),
  lat: coordinate,
  lon: coordinate,
  phone: optionalText,
  locality: optionalText,
  category: optionalText,
  phoneMenuOption: optionalText,
  phoneExtension: optionalText,
  openingPeriods: z._default(z.nullable(z.array(openingPeriodSchema)), null),
  source,
  translations: z._default(z.object({ en: z.optional(institutionText) }), {}),
});

const topicText = z.object({
  title: requiredText,
  body: z.string(),
  subtitle: optionalText,
  summary: optionalText,
  keywords: textList,
  sources: textList,
});

const topicSchema = z.extend(topicText, {
  id: requiredText,
  purposes,
  order: z.int(),
  icon: optionalText,
  sourcesDate: optionalText,
  protectionScopes: z._default(z.array(z.enum(['family', 'non_family'])), []),
  relatedTopicIds: textList,
  translations: z._default(z.object({ en: z.optional(topicText) }), {}),
});

const helplineText = z.object({ name: requiredText, description: z.string(), hours: optionalText });

const helplineSchema = z.extend(helplineText, {
  id: requiredText,
  phone: requiredText,
  phoneLabel: requiredText,
  phoneMenuOption: optionalText,
  whatsapp: optionalText,
  order: z.int(),
  source,
  translations: z._default(z.object({ en: z.optional(helplineText) }), {}),
});

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

export const directorySchema = z.object({
  version: requiredText,
  updatedAt: z.iso.datetime({ offset: true }),
  institutions: z.array(institutionSchema).check(z.minLength(1)),
  topics: z.array(topicSchema).check(z.minLength(1), z.refine(hasUniqueIds)),
  helplines: z._default(z.array(helplineSchema), []),
  holidays: textList,
});

export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;
export type Institution = z.infer<typeof institutionSchema>;
export type RightsTopic = z.infer<typeof topicSchema>;
export type Helpline = z.infer<typeof helplineSchema>;
export type Directory = z.infer<typeof directorySchema>;
export type DirectoryInput = z.input<typeof directorySchema>;
