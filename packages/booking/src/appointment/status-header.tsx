import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';
import type { ReactNode } from 'react';
import { ResultHeader } from '../components/result-header';
import { describeStatus } from './describe-status';

export function StatusHeader({
  booking,
  hasPollingTimedOut,
}: {
  booking: Booking;
  hasPollingTimedOut: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { tone, icon } = STATUS_APPEARANCE[booking.appointment.status];
  const { title, message } = describeStatus(booking, hasPollingTimedOut);
  return <ResultHeader icon={icon} tone={tone} title={t(title)} message={message && t(message)} />;
}
