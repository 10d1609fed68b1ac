import { useLingui } from '@lingui/react/macro';
import { newStaffMemberSchema } from '@salon/api/routes/staff';
import { nameSchema } from '@salon/api/schemas/contact';
import { ListCard, Separator } from '@salon/ui/components/card';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { nameInputProps } from '@salon/ui/forms/input-props';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { CheckboxList } from '../../components/checkbox-list';
import { FormScreen } from '../../components/form-screen';
import { SwitchRow } from '../../components/switch-row';
import { WeeklyHoursEditor } from '../opening-hours/weekly-hours-editor';
import type { SalonData } from '../salon/use-salon-data';
import { ColorPicker } from './color-picker';

const staffFormSchema = newStaffMemberSchema.required().merge({ 'firstMemberName?': nameSchema });

export type StaffFormValues = typeof staffFormSchema.infer;

interface StaffFormProps {
  title: string;
  salon: SalonData;
  /** With `firstMemberName`, the form also asks for the name of the staff member that was created with the business. */
  defaultValues: StaffFormValues;
  onSubmit: (values: StaffFormValues) => Promise<unknown>;
}

export function StaffForm({ salon: { business, services }, defaultValues, ...screenProps }: StaffFormProps): ReactNode {
  const { t } = useLingui();
  const form = useSchemaForm(staffFormSchema, defaultValues);
  const { field: color } = useController({ control: form.control, name: 'color' });
  const { field: serviceIds } = useController({ control: form.control, name: 'serviceIds' });
  const { field: workingHours } = useController({ control: form.control, name: 'workingHours' });

  return (
    <FormScreen form={form} {...screenProps}>
      {defaultValues.firstMemberName !== undefined && (
        <>
          <FormTextField
            form={form}
            name="firstMemberName"
            nextName="name"
            label={t`Your own name`}
            hint={t`Your current calendar gets this name, and clients see it.`}
            {...nameInputProps}
          />
          <Separator />
        </>
      )}
      <FormTextField form={form} name="name" label={t`Team member's name`} {...nameInputProps} autoComplete="off" />
      <ColorPicker value={color.value} onChange={color.onChange} />
      <ListCard>
        <SwitchRow
          title={t`Does all services`}
          value={serviceIds.value === null}
          onChange={(performsAll) => serviceIds.onChange(performsAll ? null : services.map(({ id }) => id))}
        />
      </ListCard>
      {serviceIds.value && (
        <CheckboxList
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          values={serviceIds.value}
          onChange={serviceIds.onChange}
        />
      )}
      <ListCard>
        <SwitchRow
          title={t`Works all opening hours`}
          subtitle={workingHours.value ? t`Clients can only book while the salon is open.` : undefined}
          value={workingHours.value === null}
          onChange={(worksAll) => workingHours.onChange(worksAll ? null : business.openingHours)}
        />
      </ListCard>
      {workingHours.value && (
        <WeeklyHoursEditor
          closedLabel={t`Day off`}
          weeklyHours={workingHours.value}
          regularHours={business.openingHours}
          onChange={workingHours.onChange}
        />
      )}
    </FormScreen>
  );
}
