import { useLingui } from '@lingui/react/macro';
import type { PublicBusiness } from '@salon/api/routes/public-business';
import { Button } from '@salon/ui/components/button';
import { Notice } from '@salon/ui/components/notice';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import type { StepParams } from '../hrefs';
import { createLinkProps } from '../link-props';
import { parseSelection, type Selection } from '../selection';
import { BusinessLoader } from './business-loader';
import { BookingUnavailableNotice } from './notices';

interface SelectionLoaderProps {
  slug: string;
  children: (selection: Selection, params: StepParams) => ReactNode;
}

/** Loads the business and resolves the choices in the URL, or explains why they cannot be booked. */
export function SelectionLoader({ slug, children }: SelectionLoaderProps): ReactNode {
  const params = useLocalSearchParams<StepParams>();
  return (
    <BusinessLoader slug={slug}>
      {(business) => {
        const selection = business.onlineBookingAvailable && parseSelection(business, params);
        return selection ? children(selection, params) : <NotBookableScreen business={business} />;
      }}
    </BusinessLoader>
  );
}

function NotBookableScreen({ business }: { business: PublicBusiness }): ReactNode {
  const { t } = useLingui();
  const { ScreenContainer, getBusinessHref } = useBookingContext();
  return (
    <ScreenContainer title={business.name}>
      {business.onlineBookingAvailable ? (
        <Notice message={t`This service can no longer be booked online.`} />
      ) : (
        <BookingUnavailableNotice business={business} />
      )}
      <Button label={t`View all services`} {...createLinkProps(getBusinessHref(business))} />
    </ScreenContainer>
  );
}
