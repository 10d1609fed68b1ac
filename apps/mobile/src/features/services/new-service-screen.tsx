import { useLingui } from '@lingui/react/macro';
import { exceedsServiceLimit } from '@salon/domain/plans';
import { Button } from '@salon/ui/components/button';
import { EmptyState } from '@salon/ui/components/empty-state';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useSubscription } from '../subscription/subscription-queries';
import { ServiceForm } from './service-form';
import { emptyServiceFormValues } from './service-form-schema';
import { useCreateService, useServices } from './service-queries';

export function NewServiceScreen(): ReactNode {
  const { t } = useLingui();
  const { data: services = [] } = useServices();
  const { data: subscription } = useSubscription();
  const createService = useCreateService();
  const isAtLimit = subscription && exceedsServiceLimit(subscription.plan, services.length + 1);

  // A submitted form stays mounted, also when its own service is the one that reaches the limit.
  if (isAtLimit && createService.isIdle) {
    return (
      <Screen title={t`New service`}>
        <EmptyState
          icon={Sparkles}
          title={t`Grow with Pro`}
          message={t`The free plan has room for 5 services. Upgrade to Pro to add more.`}
        >
          <Button label={t`See Pro`} onPress={() => router.replace('/subscription')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ServiceForm title={t`New service`} defaultValues={emptyServiceFormValues} onSubmit={createService.mutateAsync} />
  );
}
