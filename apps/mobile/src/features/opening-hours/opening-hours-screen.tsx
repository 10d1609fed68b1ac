import { useLingui } from '@lingui/react/macro';
import { newBusinessSchema, type Business } from '@salon/api/routes/business';
import { QueryContent } from '@salon/ui/components/query-content';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen, KEEP_FORM_OPEN } from '../../components/form-screen';
import { useBusiness, useUpdateBusiness } from '../business/business-queries';
import { useConfirmHoursChange } from './use-confirm-hours-change';
import { WeeklyHoursEditor } from './weekly-hours-editor';

const openingHoursSchema = newBusinessSchema.pick('openingHours');

export function OpeningHoursScreen(): ReactNode {
  const businessQuery = useBusiness();
  return <QueryContent query={businessQuery}>{(business) => <OpeningHoursForm business={business} />}</QueryContent>;
}

function OpeningHoursForm({ business }: { business: Business }): ReactNode {
  const { t } = useLingui();
  const updateBusiness = useUpdateBusiness();
  const confirmHoursChange = useConfirmHoursChange();
  const form = useSchemaForm(openingHoursSchema, { openingHours: business.openingHours });
  const { field } = useController({ control: form.control, name: 'openingHours' });

  async function saveHours(changes: typeof openingHoursSchema.infer): Promise<unknown> {
    const isConfirmed = await confirmHoursChange(() => changes);
    return isConfirmed ? updateBusiness.mutateAsync(changes) : KEEP_FORM_OPEN;
  }

  return (
    <FormScreen title={t`Opening hours`} form={form} onSubmit={saveHours}>
      <WeeklyHoursEditor
        closedLabel={t`Closed`}
        weeklyHours={field.value}
        regularHours={business.openingHours}
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
