import { useLingui } from '@lingui/react/macro';
import type { Service } from '@salon/api/routes/services';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { IconButton } from '@salon/ui/components/icon-button';
import { QueryContent } from '@salon/ui/components/query-content';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useServices } from './service-queries';
import { ServiceRow } from './service-row';

export function ServicesScreen(): ReactNode {
  const { t } = useLingui();
  const servicesQuery = useServices();

  return (
    <Screen
      title={t`Services`}
      headerRight={<IconButton icon={Plus} label={t`New service`} onPress={openNewService} />}
      onRefresh={servicesQuery.refetch}
    >
      <QueryContent query={servicesQuery}>{(services) => <ServiceList services={services} />}</QueryContent>
    </Screen>
  );
}

function ServiceList({ services }: { services: Service[] }): ReactNode {
  const { t } = useLingui();

  if (services.length === 0) {
    return (
      <EmptyState
        icon={Scissors}
        title={t`Add your first service`}
        message={t`Clients choose from your services when they book.`}
      >
        <Button icon={Plus} label={t`Add service`} onPress={openNewService} />
      </EmptyState>
    );
  }
  return (
    <ListCard>
      {services.map((service) => (
        <ServiceRow key={service.id} service={service} />
      ))}
    </ListCard>
  );
}

function openNewService(): void {
  router.push('/services/new');
}
