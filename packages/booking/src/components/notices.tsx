import { useLingui } from '@lingui/react/macro';
import { hasErrorCode, type ErrorCode } from '@salon/api/errors';
import { Notice } from '@salon/ui/components/notice';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import type { ReactNode } from 'react';
import { PhoneLink, type BusinessPhone } from './contact-links';

const CODES_THAT_NEED_A_CALL: ErrorCode[] = [
  'booking_unavailable',
  'service_not_bookable',
  'too_many_bookings',
  'rate_limited',
  'deadline_passed',
];

export function BookingUnavailableNotice({ business }: { business: BusinessPhone }): ReactNode {
  const { t } = useLingui();
  return (
    <Notice tone="warning" message={t`Online booking isn't possible right now. Please call the salon.`}>
      <PhoneLink business={business} />
    </Notice>
  );
}

/** Shows a failed write, with the salon's phone number if trying again will not help. */
export function ErrorNotice({ error, business }: { error: Error | null; business: BusinessPhone }): ReactNode {
  const { t } = useLingui();
  if (!error) return null;
  return (
    <Notice tone="danger" message={t(getErrorMessage(error))}>
      {CODES_THAT_NEED_A_CALL.some((code) => hasErrorCode(error, code)) && <PhoneLink business={business} />}
    </Notice>
  );
}
