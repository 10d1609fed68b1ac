import { BookingProvider } from '@salon/booking/booking-provider';
import { ColorsContext } from '@salon/ui/theme/colors';
import { QueryClientProvider } from '@tanstack/react-query';
import { Slot } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PageDataContext, readPageData } from '../page-data';
import { ErrorPage } from '../pages/error-page';
import { variableColors } from '../theme';
import { createQueryClient } from './create-query-client';
import { createWebPlatform } from './create-web-platform';
import { LinkPreviewTags } from './link-preview-tags';
import { LocaleProvider } from './locale-provider';
import { useNavigationReset } from './use-navigation-reset';

export function RootLayout(): ReactNode {
  const [pageData] = useState(readPageData);
  const [platform] = useState(() => createWebPlatform(pageData.slug));
  const [queryClient] = useState(() => createQueryClient(platform.api, pageData));
  useNavigationReset();

  return (
    <PageDataContext value={pageData}>
      <LocaleProvider initialLocale={pageData.locale}>
        <ColorsContext value={variableColors}>
          <QueryClientProvider client={queryClient}>
            <BookingProvider platform={platform}>
              <LinkPreviewTags />
              {pageData.statusCode === 200 ? <Slot /> : <ErrorPage />}
            </BookingProvider>
          </QueryClientProvider>
        </ColorsContext>
      </LocaleProvider>
    </PageDataContext>
  );
}
