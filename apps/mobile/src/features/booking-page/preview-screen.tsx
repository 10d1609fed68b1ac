import { useLingui } from '@lingui/react/macro';
import type { PublicBusiness } from '@salon/api/routes/public-business';
import { BusinessContent } from '@salon/booking/business/business-screen';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { getLastBookableDate } from '@salon/domain/availability';
import { formatPhone } from '@salon/domain/phone';
import { QueryContent } from '@salon/ui/components/query-content';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useCurrentTime } from '../../components/use-current-time';
import { PhoneBookingProvider } from '../booking/phone-booking-provider';
import { useSalonData, type SalonData } from '../salon/use-salon-data';
import { useSubscription } from '../subscription/subscription-queries';

export function PreviewScreen(): ReactNode {
  const { t } = useLingui();
  const salonQuery = useSalonData();

  return (
    <Screen title={t`Preview`}>
      <QueryContent query={salonQuery}>{(salon) => <PreviewContent {...salon} />}</QueryContent>
    </Screen>
  );
}

/** Builds the page from the owner's data, because the public route does not serve an unpublished business. */
function PreviewContent({ business, services, staff }: SalonData): ReactNode {
  const { data: subscription } = useSubscription();
  const now = useCurrentTime();
  const today = toLocalDate(now);

  const publicBusiness: PublicBusiness = {
    ...business,
    formattedPhone: formatPhone(business.phone),
    onlineBookingAvailable: !subscription?.bookingPauseReason,
    today,
    lastBookableDate: getLastBookableDate(business.bookingHorizonDays, now),
    dateHours: business.dateHours.filter(({ date }) => date >= today),
    services: services.map((service) => ({ ...service, bookableOnline: service.bookingRestriction === null })),
    staff: staff.filter(({ active }) => active),
  };
  return (
    <PhoneBookingProvider>
      <BusinessContent business={publicBusiness} isPreview />
    </PhoneBookingProvider>
  );
}
