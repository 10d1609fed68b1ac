import { useLingui } from '@lingui/react/macro';
import type { Service } from '@salon/api/routes/services';
import { Badge } from '@salon/ui/components/badge';
import { ListRow } from '@salon/ui/components/list-row';
import { useDescribeTotalPrice } from '@salon/ui/i18n/use-describe-total-price';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { spacing } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStaff } from '../staff/staff-queries';
import { BOOKING_RESTRICTION_MESSAGES } from './booking-restriction-messages';
import { isServiceUnstaffed, UNSTAFFED_SERVICE_MESSAGE } from './unstaffed-services';

export function ServiceRow({ service }: { service: Service }): ReactNode {
  const { t } = useLingui();
  const { formatDuration, formatPrice } = useFormatters();
  const describeTotalPrice = useDescribeTotalPrice();
  const { data: staff } = useStaff();

  const staffWarning = staff && isServiceUnstaffed(service.id, staff) ? UNSTAFFED_SERVICE_MESSAGE : null;
  const warning = service.bookingRestriction ? BOOKING_RESTRICTION_MESSAGES[service.bookingRestriction] : staffWarning;

  const deposit = formatPrice(service.depositCents);
  const details = [formatDuration(service.durationMin), describeTotalPrice([service])];
  if (service.depositCents > 0) details.push(t`deposit ${deposit}`);

  return (
    <ListRow title={service.name} subtitle={details.join(' · ')} onPress={() => router.push(`/services/${service.id}`)}>
      {warning && (
        <View style={styles.restriction}>
          <Badge tone="warning" label={t(warning)} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ restriction: { marginTop: spacing.xs } });
