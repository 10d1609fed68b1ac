import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { messages as englishBookingMessages } from '@salon/booking/compiled-locales/en';
import { messages as dutchBookingMessages } from '@salon/booking/compiled-locales/nl';
import type { Locale } from '@salon/domain/locale';
import { messages as englishUiMessages } from '@salon/ui/compiled-locales/en';
import { messages as dutchUiMessages } from '@salon/ui/compiled-locales/nl';
import { useState, type ReactNode } from 'react';
import { messages as englishMessages } from '../compiled-locales/en';
import { messages as dutchMessages } from '../compiled-locales/nl';

const messages = {
  en: { ...englishUiMessages, ...englishBookingMessages, ...englishMessages },
  nl: { ...dutchUiMessages, ...dutchBookingMessages, ...dutchMessages },
};

export function LocaleProvider({ initialLocale, children }: { initialLocale: Locale; children: ReactNode }): ReactNode {
  const [i18n] = useState(() => setupI18n({ locale: initialLocale, messages }));
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
