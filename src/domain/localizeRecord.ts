import type { Language } from './language';

/** Returns a directory record with its texts in `language`, or in Spanish without a translation. */
export function localizeRecord<Item extends { translations: { en?: object } }>(
  record: Item,
  language: Language,
): Item {
  return language === 'en' ? { ...record, ...record.translations.en } : record;
}
