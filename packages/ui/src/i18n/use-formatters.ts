import { useLingui } from '@lingui/react';
import { getFormatters, type Formatters } from '@salon/domain/formatters';
import { selectLocale, type Locale } from '@salon/domain/locale';

export function useLocale(): Locale {
  return selectLocale([useLingui().i18n.locale]);
}

export function useFormatters(): Formatters {
  return getFormatters(useLocale());
}
