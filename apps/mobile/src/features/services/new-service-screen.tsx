import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ServiceForm } from './service-form';
import { emptyServiceFormValues } from './service-form-schema';
import { useCreateService } from './service-queries';

export function NewServiceScreen(): ReactNode {
  const { t } = useLingui();
  const createService = useCreateService();
  return (
    <ServiceForm title={t`New service`} defaultValues={emptyServiceFormValues} onSubmit={createService.mutateAsync} />
  );
}
