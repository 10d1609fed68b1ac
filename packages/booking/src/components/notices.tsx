import { useLingui } from '@lingui/react/macro';
import { hasErrorCode, type ErrorCode } from '@salon/api/errors';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { Notice } from '@salon/ui/components/notice';
import type { ReactNode } from 'react';
import { PhoneLink, type BusinessPhone } from './contact-links';

const NON_RETRYABLE_ERROR_CODES: ErrorCode[] = [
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
export function BookingErrorNotice({ error, business }: { error: Error | null; business: BusinessPhone }): ReactNode {
  const isNonRetryable = NON_RETRYABLE_ERROR_CODES.some((code) => hasErrorCode(error, code));
  return <ErrorNotice error={error}>{isNonRetryable && <PhoneLink business={business} />}</ErrorNotice>;
}
