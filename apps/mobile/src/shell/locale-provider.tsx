import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { messages as englishBookingMessages } from '@salon/booking/compiled-locales/en';
import { messages as dutchBookingMessages } from '@salon/booking/compiled-locales/nl';
import { selectLocale } from '@salon/domain/locale';
import { messages as englishUiMessages } from '@salon/ui/compiled-locales/en';
import { messages as dutchUiMessages } from '@salon/ui/compiled-locales/nl';
import { useMemo, type ReactNode } from 'react';
import { messages as englishMessages } from '../compiled-locales/en';
import { messages as dutchMessages } from '../compiled-locales/nl';
import { useDependencies } from '../dependencies';
import { useSession } from '../session/session-context';

const messages = {
  en: { ...englishUiMessages, ...englishBookingMessages, ...englishMessages },
  nl: { ...dutchUiMessages, ...dutchBookingMessages, ...dutchMessages },
};

/** Uses the account's language, or the device's when nobody is signed in. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLanguageTags } = useDependencies();
  const { user } = useSession();
  const locale = user?.locale ?? selectLocale(getLanguageTags());
  const i18n = useMemo(() => setupI18n({ locale, messages }), [locale]);

  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
