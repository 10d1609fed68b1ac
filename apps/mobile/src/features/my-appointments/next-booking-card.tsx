import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { MapLink } from '@salon/booking/components/contact-links';
import { getMoveHref } from '@salon/booking/hrefs';
import { capitalizeText } from '@salon/domain/formatters';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { Column } from '@salon/ui/components/layout';
import { StatusBadge } from '@salon/ui/components/status-badge';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UpcomingActions } from './upcoming-actions';
import { useDescribeServices } from './use-describe-services';
import { useOpenBooking } from './use-open-booking';

export function NextBookingCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatLongDate } = useFormatters();
  const describeServices = useDescribeServices();
  const openBooking = useOpenBooking(booking);
  const { appointment, business, managementToken } = booking;
  const isHold = appointment.status === 'pending_payment';

  return (
    <Card style={styles.card}>
      <Touchable onPress={openBooking} style={[styles.header, { backgroundColor: colors.primary }]}>
        <Column gap="xs" isFlexible>
          <Text color="onPrimary" isStrong>
            {capitalizeText(formatLongDate(getDatePart(appointment.start)))}
          </Text>
          <Text variant="title" color="onPrimary" isNumeric>
            {`${getTimePart(appointment.start)}–${getTimePart(appointment.end)}`}
          </Text>
          <Text variant="detail" color="onPrimary">
            {describeServices(appointment)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="onPrimary" size={24} />
      </Touchable>
      <Column gap="sm" style={styles.body}>
        {isHold && <StatusBadge status={appointment.status} />}
        <Column>
          <Text isStrong>{business.name}</Text>
          <MapLink addressText={business.addressText} />
        </Column>
        {isHold && <Button label={t`Finish payment`} onPress={openBooking} />}
        {appointment.canMove && (
          <Button
            variant="secondary"
            icon={CalendarClock}
            label={t`Move appointment`}
            onPress={() => router.push(getMoveHref(managementToken))}
          />
        )}
        <UpcomingActions key={appointment.status} booking={booking} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  body: { padding: spacing.lg },
});
