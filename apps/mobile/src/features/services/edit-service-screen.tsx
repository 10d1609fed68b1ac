import { useLingui } from '@lingui/react/macro';
import type { Service } from '@salon/api/routes/services';
import { QueryContent } from '@salon/ui/components/query-content';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KEEP_FORM_OPEN } from '../../components/form-screen';
import { NotFoundState } from '../../components/not-found-state';
import { useConfirmation } from '../../components/use-confirmation';
import { ServiceForm } from './service-form';
import { toServiceFormValues } from './service-form-schema';
import { useDeleteService, useServices, useUpdateService } from './service-queries';

export function EditServiceScreen(): ReactNode {
  const servicesQuery = useServices();
  return <QueryContent query={servicesQuery}>{(services) => <EditServiceForm services={services} />}</QueryContent>;
}

function EditServiceForm({ services }: { services: Service[] }): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatters = useFormatters();
  const askConfirmation = useConfirmation();
  const updateService = useUpdateService(id);
  const deleteService = useDeleteService(id);
  // A deleted service leaves the list before this screen has closed.
  const [service] = useState(services.find((candidate) => candidate.id === id));

  async function confirmAndDelete(): Promise<unknown> {
    const isConfirmed = await askConfirmation({
      title: t`Delete this service?`,
      message: t`Existing appointments stay in your calendar.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    return isConfirmed ? deleteService.mutateAsync() : KEEP_FORM_OPEN;
  }

  if (!service) return <NotFoundState />;
  return (
    <ServiceForm
      title={t`Edit service`}
      defaultValues={toServiceFormValues(service, formatters)}
      onSubmit={updateService.mutateAsync}
      destructiveAction={{ label: t`Delete service`, run: confirmAndDelete }}
    />
  );
}
