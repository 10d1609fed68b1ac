import { useLingui } from '@lingui/react/macro';
import type { PublicBusiness } from '@salon/api/routes/public-business';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { BusinessLoader } from '../components/business-loader';
import { EmailLink } from '../components/contact-links';
import { BookingUnavailableNotice } from '../components/notices';
import { BusinessHeader } from './business-header';
import { OpeningHoursSection } from './opening-hours-section';
import { ServiceList, type ServiceListProps } from './service-list';

export function BusinessScreen({ slug }: { slug: string }): ReactNode {
  const { ScreenContainer } = useBookingContext();
  return (
    <BusinessLoader slug={slug}>
      {(business) => (
        <ScreenContainer title={business.name} hasOwnHeading>
          <BusinessContent business={business} />
        </ScreenContainer>
      )}
    </BusinessLoader>
  );
}

export function BusinessContent({ business, isPreview }: ServiceListProps): ReactNode {
  return (
    <>
      <BusinessHeader business={business} />
      {!business.onlineBookingAvailable && <BookingUnavailableNotice business={business} />}
      <ServiceList business={business} isPreview={isPreview} />
      <OpeningHoursSection business={business} />
      <CompanyDetails business={business} />
    </>
  );
}

function CompanyDetails({ business: { contactEmail, kvkNumber } }: { business: PublicBusiness }): ReactNode {
  const { t } = useLingui();
  if (!contactEmail && !kvkNumber) return null;
  return (
    <Column>
      {contactEmail ? <EmailLink email={contactEmail} /> : null}
      {kvkNumber ? <Text variant="detail" color="textMuted">{t`KvK number ${kvkNumber}`}</Text> : null}
    </Column>
  );
}
