import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { parseDateTime, toDateTimeString } from '@salon/domain/amsterdam-time';
import { addMilliseconds, MINUTE_MS } from '@salon/domain/duration';
import { listBookingWarnings, type BookingWarning } from '@salon/domain/schedule-conflicts';
import { calculateDurationMinutes } from '@salon/domain/service-timing';
import { getDatePart } from '@salon/domain/wall-clock';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useConfirmation } from '../../components/use-confirmation';
import { useDependencies } from '../../dependencies';
import { useApi } from '../../session/session-context';
import type { ProposedAppointment } from './staff-availability';

const WARNING_MESSAGES: Record<BookingWarning, MessageDescriptor> = {
  outside_opening_hours: msg`This is outside your opening hours.`,
  outside_working_hours: msg`This is outside the working hours.`,
  over_time_block: msg`This time is blocked in your calendar.`,
  in_past: msg`This time has already passed.`,
  inside_notice_period: msg`This is sooner than clients can book online.`,
};

/** Returns a function that resolves to `true` if `appointment` has no warnings or the owner accepts them. */
export function useConfirmBookingWarnings(): (
  appointment: ProposedAppointment,
  confirmLabel: string,
) => Promise<boolean> {
  const { t } = useLingui();
  const api = useApi();
  const { getCurrentTime } = useDependencies();
  const { formatDateTime } = useFormatters();
  const askConfirmation = useConfirmation();

  // The write that follows needs a connection anyway, so the schedule comes from the server and not from the cache.
  async function fetchWarnings({ start, staffId, services }: ProposedAppointment): Promise<BookingWarning[]> {
    const end = toDateTimeString(addMilliseconds(parseDateTime(start), calculateDurationMinutes(services) * MINUTE_MS));
    const [business, { items: staff }, { timeBlocks }] = await Promise.all([
      api.request('GET /api/business', {}),
      api.request('GET /api/staff', {}),
      api.request('GET /api/calendar', { query: { from: getDatePart(start), to: getDatePart(end) } }),
    ]);
    return listBookingWarnings({ start, end, staffId }, { ...business, staff, timeBlocks }, getCurrentTime());
  }

  return async (appointment, confirmLabel) => {
    const warnings = await fetchWarnings(appointment);
    if (warnings.length === 0) return true;

    const dateTime = formatDateTime(appointment.start);
    return askConfirmation({
      title: t`Are you sure about ${dateTime}?`,
      message: warnings.map((warning) => t(WARNING_MESSAGES[warning])).join('\n'),
      confirmLabel,
    });
  };
}
