import { useLingui } from '@lingui/react/macro';
import type { Subscription } from '@salon/api/routes/billing';
import { Button } from '@salon/ui/components/button';
import { Column } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useToasts } from '../../components/use-toasts';
import { PlanCard } from './plan-card';
import { findPlanWarning } from './plan-warning';
import { useOpenBillingPage, useSubscription } from './subscription-queries';
import { UpgradeCard } from './upgrade-card';

export function SubscriptionScreen(): ReactNode {
  const { t } = useLingui();
  const subscriptionQuery = useSubscription();

  return (
    <Screen title={t`Subscription`} onRefresh={subscriptionQuery.refetch}>
      <QueryContent query={subscriptionQuery}>
        {(subscription) => <SubscriptionContent subscription={subscription} />}
      </QueryContent>
    </Screen>
  );
}

function SubscriptionContent({ subscription }: { subscription: Subscription }): ReactNode {
  const { t } = useLingui();
  const { plan, status } = subscription;
  const warning = findPlanWarning(subscription);
  const hasBillingHistory = plan === 'pro' || status === 'cancelled';

  return (
    <Column gap="lg">
      {warning && <Notice tone={warning.tone} message={t(warning.message)} />}
      <PlanCard subscription={subscription} />
      {plan === 'free' && <UpgradeCard />}
      {hasBillingHistory && <ManagePlanButton isPastDue={status === 'past_due'} />}
    </Column>
  );
}

function ManagePlanButton({ isPastDue }: { isPastDue: boolean }): ReactNode {
  const { t } = useLingui();
  const { showError } = useToasts();
  const managePlan = useOpenBillingPage('manage');

  return (
    <Column gap="sm">
      <Button
        variant={isPastDue ? 'primary' : 'secondary'}
        label={isPastDue ? t`Update payment method` : t`Manage subscription`}
        isLoading={managePlan.isPending}
        onPress={() => managePlan.mutate(undefined, { onError: showError })}
      />
      <Text variant="caption" color="textMuted" isCentered>{t`Invoices, payment method and cancellation.`}</Text>
    </Column>
  );
}
