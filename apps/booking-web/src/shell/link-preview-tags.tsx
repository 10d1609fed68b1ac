import { useLingui } from '@lingui/react/macro';
import { PRODUCT_NAME } from '@salon/domain/product';
import type { ReactNode } from 'react';
import { usePageData } from '../page-data';

/** What search engines and chat apps show for a link. It reveals nothing about an appointment. */
export function LinkPreviewTags(): ReactNode {
  const { t } = useLingui();
  const { business, homeUrl } = usePageData();
  const description = business
    ? business.description || t`Book your appointment online. ${{ address: business.addressText }}`
    : t`Online booking for hairdressers and barbers`;

  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={PRODUCT_NAME} />
      <meta property="og:title" content={business?.name ?? PRODUCT_NAME} />
      <meta property="og:description" content={description} />
      <meta property="og:image" content={`${homeUrl}/icons/icon.png`} />
      {business && <meta property="og:url" content={business.bookingPageUrl} />}
      {business && <link rel="canonical" href={business.bookingPageUrl} />}
    </>
  );
}
