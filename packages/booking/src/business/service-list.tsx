import { useLingui } from '@lingui/react/macro';
import type { PublicBusiness, PublicService } from '@salon/api/routes/public-business';
import { Badge } from '@salon/ui/components/badge';
import { ListCard } from '@salon/ui/components/card';
import { Notice } from '@salon/ui/components/notice';
import { Section } from '@salon/ui/components/section';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { ServiceRow } from '../components/service-row';
import { getStepHref } from '../hrefs';
import { createLinkProps } from '../link-props';
import { canBookServices } from '../selection';

export interface ServiceListProps {
  business: PublicBusiness;
  /** In the owner's preview, a service does not lead to Pick Time. */
  isPreview?: boolean;
}

/** The services by category. The categories are in the order of their first service. */
export function ServiceList({ business, isPreview }: ServiceListProps): ReactNode {
  const { t } = useLingui();
  if (business.services.length === 0) {
    return <Notice message={t`There are no services online yet. Call the salon for an appointment.`} />;
  }

  const categories = [...new Set(business.services.map((service) => service.category))];
  const uncategorizedTitle = categories.length > 1 ? t`Other services` : t`Choose a service`;
  return categories.map((category) => (
    <Section key={category ?? ''} title={category ?? uncategorizedTitle}>
      <ListCard>
        {business.services
          .filter((service) => service.category === category)
          .map((service) => (
            <ServiceListItem key={service.id} business={business} service={service} isPreview={isPreview} />
          ))}
      </ListCard>
    </Section>
  ));
}

function ServiceListItem({ business, service, isPreview }: ServiceListProps & { service: PublicService }): ReactNode {
  const { t } = useLingui();
  const { getBusinessHref } = useBookingContext();

  if (!business.onlineBookingAvailable) return <ServiceRow service={service} />;
  if (!canBookServices(business, [service])) {
    return (
      <ServiceRow service={service}>
        <Badge tone="neutral" icon={Phone} label={t`Not bookable online`} />
      </ServiceRow>
    );
  }
  if (isPreview) return <ServiceRow service={service} />;
  const href = getStepHref(getBusinessHref(business), 'time', { serviceIds: service.id });
  return <ServiceRow service={service} icon={ChevronRight} {...createLinkProps(href)} />;
}
