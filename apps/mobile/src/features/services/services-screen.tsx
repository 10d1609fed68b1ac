import { useLingui } from '@lingui/react/macro';
import type { Service } from '@salon/api/routes/services';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { IconButton } from '@salon/ui/components/icon-button';
import { Row } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { NoticeAction } from '../../components/notice-action';
import { Screen } from '../../components/screen';
import { useBusiness } from '../business/business-queries';
import { useServices } from './service-queries';
import { ServiceRow } from './service-row';

export function ServicesScreen(): ReactNode {
  const { t } = useLingui();
  const servicesQuery = useServices();
  const canReorder = (servicesQuery.data?.length ?? 0) > 1;

  const headerButtons = (
    <Row>
      {canReorder && (
        <IconButton icon={ArrowUpDown} label={t`Change order`} onPress={() => router.push('/services/order')} />
      )}
      <IconButton icon={Plus} label={t`New service`} onPress={openNewService} />
    </Row>
  );

  return (
    <Screen title={t`Services`} headerRight={headerButtons} onRefresh={servicesQuery.refetch}>
      <QueryContent query={servicesQuery}>{(services) => <ServiceList services={services} />}</QueryContent>
    </Screen>
  );
}

function ServiceList({ services }: { services: Service[] }): ReactNode {
  const { t } = useLingui();
  const { data: business } = useBusiness();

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
    <>
      <ListCard>
        {services.map((service) => (
          <ServiceRow key={service.id} service={service} />
        ))}
      </ListCard>
      {business?.published === false && (
        <Notice tone="primary" icon={Globe} message={t`Next step: publish your booking page, so clients can book.`}>
          <NoticeAction label={t`Go to your booking page`} onPress={() => router.push('/booking-page')} />
        </Notice>
      )}
    </>
  );
}

function openNewService(): void {
  router.push('/services/new');
}
