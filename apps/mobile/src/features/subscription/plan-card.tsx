import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Subscription } from '@salon/api/routes/billing';
import { exceedsServiceLimit, FREE_SERVICE_LIMIT, type SubscriptionStatus } from '@salon/domain/plans';
import { getDatePart } from '@salon/domain/wall-clock';
import { Badge } from '@salon/ui/components/badge';
import { Card, Separator } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { Tone } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { findPlanWarning } from './plan-warning';
import { UsageMeter } from './usage-meter';

const BADGE_BY_STATUS: Record<SubscriptionStatus, { label: MessageDescriptor; tone: Tone }> = {
  active: { label: msg`Active`, tone: 'primary' },
  past_due: { label: msg`Payment overdue`, tone: 'danger' },
  cancelled: { label: msg`Pro has ended`, tone: 'neutral' },
};

export function PlanCard({ subscription }: { subscription: Subscription }): ReactNode {
  const { t } = useLingui();
  const { formatDateWithYear } = useFormatters();
  const { plan, status, periodEnd, endsAtPeriodEnd, usage } = subscription;
  const badge = BADGE_BY_STATUS[status];
  const date = periodEnd && formatDateWithYear(getDatePart(periodEnd));
  const hasExcessServices = exceedsServiceLimit(plan, usage.serviceCount);

  return (
    <Card gap="lg">
      <Column gap="sm">
        <Badge label={t(badge.label)} tone={badge.tone} />
        <Text variant="title" headingLevel={1}>
          {plan === 'pro' ? t`Pro plan` : t`Free plan`}
        </Text>
        {date && status === 'active' ? (
          <Text variant="detail" color="textMuted">
            {endsAtPeriodEnd ? t`Ends on ${date}` : t`Renews on ${date}`}
          </Text>
        ) : null}
      </Column>
      <Separator />
      <UsageMeter
        label={t`Online bookings this month`}
        count={usage.monthlyBookingCount}
        limit={usage.monthlyBookingLimit}
        tone={findPlanWarning(subscription)?.tone}
      />
      <UsageMeter
        label={t`Services`}
        count={usage.serviceCount}
        limit={usage.serviceLimit}
        tone={hasExcessServices ? 'warning' : undefined}
      />
      {hasExcessServices && (
        <Text variant="detail" color="textMuted">
          {t`Only your first ${{ serviceLimit: FREE_SERVICE_LIMIT }} services can be booked online.`}
        </Text>
      )}
    </Card>
  );
}
