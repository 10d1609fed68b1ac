import { selectLocale, type Locale } from '@salon/domain/locale';

export interface Variant {
  name: string;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

export function parseVariant(name: string): Variant {
  const [, language, colorScheme, width] = /^(nl|en)-(light|dark)-(320|390)$/.exec(name) ?? [];
  if (!language) throw new Error(`--variant must be <nl|en>-<light|dark>-<320|390> (was "${name}")`);

  return {
    name,
    locale: selectLocale([language]),
    colorScheme: colorScheme === 'dark' ? 'dark' : 'light',
    viewport: width === '320' ? { width: 320, height: 640 } : { width: 390, height: 844 },
  };
}
