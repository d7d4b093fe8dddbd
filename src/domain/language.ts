export const LANGUAGES = ['es', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Spanish, unless `chosenLanguage` or the device says English. */
export function resolveLanguage(
  chosenLanguage: Language | null,
  deviceLanguageCode: string | null,
): Language {
  return chosenLanguage ?? (deviceLanguageCode === 'en' ? 'en' : 'es');
}
