import { useLingui } from '@lingui/react';
import { createLocaleCookie, LOCALE_PARAMETER } from '@salon/api/page-data';
import { formatQuery } from '@salon/booking/hrefs';
import { createLinkProps } from '@salon/booking/link-props';
import { LANGUAGE_NAMES, type Locale } from '@salon/domain/locale';
import { Button } from '@salon/ui/components/button';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { router, useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePageData } from '../page-data';

/** Switches to the other language. Once the JavaScript has loaded it needs no reload, so typed text stays. */
export function LanguageLink(): ReactNode {
  const { i18n } = useLingui();
  const { homeUrl } = usePageData();
  const params = useLocalSearchParams<Record<string, string>>();
  const otherLocale = useLocale() === 'nl' ? 'en' : 'nl';
  // `token` is a path parameter.
  const href = formatQuery({ ...params, token: undefined, [LOCALE_PARAMETER]: otherLocale });

  function switchLanguage(): void {
    i18n.activate(otherLocale);
    setDocumentLocale(otherLocale, homeUrl);
    if (params[LOCALE_PARAMETER]) router.setParams({ [LOCALE_PARAMETER]: otherLocale });
  }

  return (
    <Button
      style={styles.link}
      variant="plain"
      icon={Globe}
      label={LANGUAGE_NAMES[otherLocale]}
      {...createLinkProps(href, switchLanguage)}
    />
  );
}

function setDocumentLocale(locale: Locale, homeUrl: string): void {
  document.documentElement.lang = locale;
  document.cookie = createLocaleCookie(locale, homeUrl);
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0 } });
