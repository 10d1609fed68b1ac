import { darkColors, lightColors } from '@salon/ui/theme/colors';
import { useServerDocumentContext } from 'expo-router/html';
import type { ReactNode } from 'react';
import { PAGE_DATA_ELEMENT_ID, readPageData, readPageDataJson } from '../page-data';
import { GLOBAL_CSS, STREAMED_CONTENT_CSS } from '../theme';

/** The HTML around the app. It renders only on the server. */
export function Document({ children }: { children: ReactNode }): ReactNode {
  const { headNodes, bodyNodes } = useServerDocumentContext();

  return (
    <html lang={readPageData().locale}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {/* Safari would turn numbers into links before hydration. */}
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" media="(prefers-color-scheme: light)" content={lightColors.background} />
        <meta name="theme-color" media="(prefers-color-scheme: dark)" content={darkColors.background} />
        <link rel="icon" href="/icons/favicon.png" />
        <link rel="apple-touch-icon" href="/icons/icon.png" />
        {headNodes}
        <style>{GLOBAL_CSS}</style>
        <style>{STREAMED_CONTENT_CSS}</style>
      </head>
      <body>
        {children}
        <script id={PAGE_DATA_ELEMENT_ID} type="application/json">
          {readPageDataJson()}
        </script>
        {bodyNodes}
      </body>
    </html>
  );
}
