import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { QueryContent } from '@salon/ui/components/query-content';
import { BORDER_RADIUS } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/screen';
import { useSalonData, type SalonData } from '../salon/use-salon-data';
import { PlanBanner } from '../subscription/plan-banner';
import { LinkCard } from './link-card';
import { PublishSwitch } from './publish-switch';
import { QrCodeCard } from './qr-code-card';
import { ServiceWarningNotice } from './service-warning-notice';
import { listServiceWarnings } from './service-warnings';

export function BookingPageScreen(): ReactNode {
  const { t } = useLingui();
  const salonQuery = useSalonData();

  return (
    <Screen title={t`Booking page`} onRefresh={salonQuery.refetch}>
      <QueryContent query={salonQuery}>{(salon) => <BookingPageContent {...salon} />}</QueryContent>
    </Screen>
  );
}

function BookingPageContent({ business, services, staff }: SalonData): ReactNode {
  const { t } = useLingui();
  const warnings = listServiceWarnings(services, staff);

  return (
    <Column gap="lg">
      <ListCard>
        <PublishSwitch isPublished={business.published} warnings={warnings} />
        <ListRow
          icon={Eye}
          title={t`Preview`}
          subtitle={t`See what your clients see`}
          onPress={() => router.push('/booking-page/preview')}
        />
      </ListCard>
      <PlanBanner style={styles.planBanner} />
      {warnings.map((warning) => (
        <ServiceWarningNotice key={warning.message.id} warning={warning} />
      ))}
      <LinkCard url={business.bookingPageUrl} isPublished={business.published} />
      <QrCodeCard business={business} />
    </Column>
  );
}

const styles = StyleSheet.create({ planBanner: { borderRadius: BORDER_RADIUS } });
