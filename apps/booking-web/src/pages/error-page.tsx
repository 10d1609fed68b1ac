import { useLingui } from '@lingui/react/macro';
import { useBookingContext } from '@salon/booking/booking-provider';
import { ResultHeader } from '@salon/booking/components/result-header';
import { createLinkProps } from '@salon/booking/link-props';
import { Button } from '@salon/ui/components/button';
import { usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { usePageData } from '../page-data';
import { PageContainer } from '../shell/page-container';

export function ErrorPage(): ReactNode {
  const { t } = useLingui();
  const { statusCode, homeUrl } = usePageData();
  const { openUrl } = useBookingContext();
  // On a subdomain, the home page is the salon's own.
  const homeHref = usePathname() === '/' ? homeUrl : '/';
  const header =
    statusCode === 503
      ? { icon: CloudOff, title: t`Temporarily unavailable`, message: t`Reload this page in a moment.` }
      : { icon: SearchX, title: t`Page not found`, message: t`Check the link, or ask the salon for a new one.` };

  return (
    <PageContainer title={header.title} hasOwnHeading>
      <ResultHeader tone="neutral" {...header} />
      <Button variant="secondary" label={t`Go to the home page`} {...createLinkProps(homeHref, openUrl)} />
    </PageContainer>
  );
}
