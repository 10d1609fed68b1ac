import { getFormatters, type Formatters } from '@salon/domain/formatters';
import type { Locale } from '@salon/domain/locale';
import { memoize } from '@salon/domain/memoize';
import { en, type Texts } from './texts/en';
import { nl } from './texts/nl';

const TEXTS_BY_LOCALE: Record<Locale, Texts> = { nl, en };

/** The texts and formatters of one language. */
export interface Wording extends Formatters {
  locale: Locale;
  texts: Texts;
}

export const getWording = memoize((locale: Locale): Wording => ({
  locale,
  texts: TEXTS_BY_LOCALE[locale],
  ...getFormatters(locale),
}));
