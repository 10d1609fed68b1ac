import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';
import type { ReactNode } from 'react';
import { ResultHeader } from '../components/result-header';
import { describeStatus, type ScreenState } from './describe-status';

export function StatusHeader({ booking, ...screenState }: ScreenState & { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const { tone, icon } = STATUS_APPEARANCE[booking.appointment.status];
  const { title, message } = describeStatus(booking, screenState);
  return <ResultHeader icon={icon} tone={tone} title={t(title)} message={message && t(message)} />;
}
