import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { Button } from '@salon/ui/components/button';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { getMoveHref, getRebookHref } from '../hrefs';
import { createLinkProps } from '../link-props';
import { CancelAction } from './cancel-action';

interface AppointmentActionsProps {
  booking: Booking;
  hasPollingTimedOut: boolean;
  restartPolling: () => void;
}

export function AppointmentActions({
  booking,
  hasPollingTimedOut,
  restartPolling,
}: AppointmentActionsProps): ReactNode {
  const { t } = useLingui();
  const { formatPrice, formatDateTime } = useFormatters();
  const { isPhoneApp, contactDetails, getBusinessHref, openUrl, openCheckout } = useBookingContext();
  const { appointment, business, managementToken, checkoutUrl, calendarFileUrl } = booking;
  const appUrl = isPhoneApp ? null : booking.appUrl;
  const isHold = appointment.status === 'pending_payment';
  const isUpcoming = appointment.status === 'confirmed' && appointment.canCancel;
  const deadline = formatDateTime(appointment.cancellationDeadline);

  function resumePayment(url: string): void {
    void openCheckout(url, managementToken).then(restartPolling);
  }

  return (
    <Column gap="sm">
      {appUrl ? <Button icon={Smartphone} label={t`Back to the app`} {...createLinkProps(appUrl, openUrl)} /> : null}
      {isHold && hasPollingTimedOut && <Button label={t`Check again`} onPress={restartPolling} />}
      {checkoutUrl ? (
        <Button
          variant={hasPollingTimedOut ? 'secondary' : 'primary'}
          label={t`Pay ${{ amount: formatPrice(appointment.checkoutCents) }} with iDEAL | Wero`}
          {...createLinkProps(checkoutUrl, resumePayment)}
        />
      ) : null}
      {isUpcoming && (
        <Button
          variant={appUrl ? 'secondary' : 'primary'}
          icon={CalendarPlus}
          label={t`Add to calendar`}
          {...createLinkProps(calendarFileUrl, openUrl)}
        />
      )}
      {appointment.canMove && (
        <Button
          variant="secondary"
          icon={CalendarClock}
          label={t`Move appointment`}
          {...createLinkProps(getMoveHref(managementToken))}
        />
      )}
      {!isHold && business.published && (
        <Button
          variant={isUpcoming || appUrl ? 'secondary' : 'primary'}
          icon={RotateCcw}
          label={t`Rebook`}
          {...createLinkProps(
            getRebookHref(getBusinessHref(business), booking, { isSignedIn: Boolean(contactDetails.email) }),
          )}
        />
      )}
      {/* The key closes an open confirmation when a payment arrives, since cancelling then has another effect. */}
      <CancelAction key={appointment.status} booking={booking} />
      {appointment.canMove && (
        <Text variant="caption" color="textMuted" isCentered>{t`Move or cancel for free until ${deadline}.`}</Text>
      )}
      {isUpcoming && !appointment.canMove && (
        <Text variant="caption" color="textMuted" isCentered>
          {t`This appointment can't be moved online. Please call the salon.`}
        </Text>
      )}
    </Column>
  );
}
