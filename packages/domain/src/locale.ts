export const LOCALES = ['nl', 'en'] as const;

export type Locale = (typeof LOCALES)[number];

/** Not translated, so that a user finds their language from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = { nl: 'Nederlands', en: 'English' };

export const DEFAULT_LOCALE: Locale = 'nl';

/** Returns the first supported language in `languageTags` (BCP 47, most preferred first), or Dutch. */
export function selectLocale(languageTags: readonly string[]): Locale {
  const languages = languageTags.map((tag) => tag.toLowerCase().split('-')[0]);
  return languages.find((language) => language === 'nl' || language === 'en') ?? DEFAULT_LOCALE;
}
