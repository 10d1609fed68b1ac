import { useLingui } from '@lingui/react/macro';
import type { DayAvailability } from '@salon/api/routes/public-business';
import { getOpeningHoursOnDate } from '@salon/domain/opening-hours';
import { Button } from '@salon/ui/components/button';
import { Text } from '@salon/ui/components/text';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { getStepHref } from '../hrefs';
import { createLinkProps } from '../link-props';
import { toStepParams, type Selection } from '../selection';

/** Says that the salon is closed on `day`, or offers the waitlist if it is full. */
export function EmptyDay({ selection, day }: { selection: Selection; day: DayAvailability }): ReactNode {
  const { t } = useLingui();
  const { getBusinessHref } = useBookingContext();
  const { date, isFull } = day;

  if (getOpeningHoursOnDate(selection.business, date).length === 0) {
    return <Text variant="detail" color="textMuted" isCentered>{t`The salon is closed.`}</Text>;
  }
  if (!isFull) return null;

  const href = getStepHref(getBusinessHref(selection.business), 'join-waitlist', { ...toStepParams(selection), date });
  return <Button variant="secondary" icon={BellRing} label={t`Join the waitlist`} {...createLinkProps(href)} />;
}
