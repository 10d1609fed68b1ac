import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { QueryContent } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Scissors from 'lucide-react-native/icons/scissors';
import Settings from 'lucide-react-native/icons/settings';
import Stamp from 'lucide-react-native/icons/stamp';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useBusiness } from '../business/business-queries';
import { PushHint } from '../push/push-hint';
import { usePushPermission } from '../push/push-queries';
import { useServices } from '../services/service-queries';
import { useSubscription } from '../subscription/subscription-queries';
import { SalonHeader } from './salon-header';
import { SalonLink } from './salon-link';

export function SalonScreen(): ReactNode {
  const { t } = useLingui();
  const businessQuery = useBusiness();
  const { data: services } = useServices();
  const { data: subscription } = useSubscription();
  const pushPermission = usePushPermission();
  // Publishing asks for the permission only on the phone that was used for it.
  const needsPushPermission = businessQuery.data?.published && pushPermission === 'requestable';
  const loyaltyState = businessQuery.data && (businessQuery.data.loyaltyEnabled ? t`On` : t`Off`);
  const planName = subscription && (subscription.plan === 'pro' ? t`Pro` : t({ message: 'Free', context: 'plan' }));

  return (
    <Screen title={t`Salon`} onRefresh={businessQuery.refetch}>
      <QueryContent query={businessQuery}>{(business) => <SalonHeader business={business} />}</QueryContent>
      {needsPushPermission && <PushHint />}
      <Section title={t`Your salon`}>
        <ListCard>
          <SalonLink icon={Scissors} title={t`Services`} href="/services" value={services?.length} />
          <SalonLink icon={Clock} title={t`Opening hours`} href="/opening-hours" />
          <SalonLink icon={CalendarOff} title={t`Holidays and exceptions`} href="/date-hours" />
          <SalonLink icon={Users} title={t`Team`} href="/team" />
          <SalonLink icon={Store} title={t`Salon details`} href="/business-details" />
        </ListCard>
      </Section>
      <Section title={t`For your clients`}>
        <ListCard>
          <SalonLink icon={Globe} title={t`Booking page`} href="/booking-page" />
          <SalonLink icon={CalendarCog} title={t`Booking rules`} href="/booking-rules" />
          <SalonLink icon={Stamp} title={t`Loyalty card`} href="/loyalty" value={loyaltyState} />
        </ListCard>
      </Section>
      <Section title={t`Figures and data`}>
        <ListCard>
          <SalonLink icon={ChartColumn} title={t`Insights`} href="/insights" />
          <SalonLink icon={ArrowLeftRight} title={t`Import and export`} href="/import-export" />
        </ListCard>
      </Section>
      <Section title={t`Account`}>
        <ListCard>
          <SalonLink icon={CreditCard} title={t`Subscription`} href="/subscription" value={planName} />
          <SalonLink icon={Settings} title={t`Settings`} href="/settings" />
        </ListCard>
      </Section>
    </Screen>
  );
}
