import { useLingui } from '@lingui/react/macro';
import type { Service } from '@salon/api/routes/services';
import { selectByIds } from '@salon/domain/select-by-ids';
import { QueryContent } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormScreen } from '../../components/form-screen';
import { useReorderServices, useServices } from './service-queries';
import { SortableServiceList } from './sortable-service-list';

export function ServiceOrderScreen(): ReactNode {
  const servicesQuery = useServices();
  return <QueryContent query={servicesQuery}>{(services) => <ServiceOrderForm services={services} />}</QueryContent>;
}

function ServiceOrderForm({ services }: { services: Service[] }): ReactNode {
  const { t } = useLingui();
  const reorderServices = useReorderServices();
  const form = useForm({ defaultValues: { serviceIds: listIds(services) } });
  const { field } = useController({ control: form.control, name: 'serviceIds' });

  // Another device can add or delete a service while this form is open.
  const orderedServices = [
    ...selectByIds(services, field.value),
    ...services.filter(({ id }) => !field.value.includes(id)),
  ];

  return (
    <FormScreen
      title={t`Change order`}
      form={form}
      onSubmit={() => reorderServices.mutateAsync(listIds(orderedServices))}
    >
      <Text variant="detail" color="textMuted">{t`Clients see your services in this order.`}</Text>
      <SortableServiceList
        services={orderedServices}
        onChange={(movedServices) => field.onChange(listIds(movedServices))}
      />
    </FormScreen>
  );
}

function listIds(services: Service[]): string[] {
  return services.map(({ id }) => id);
}
