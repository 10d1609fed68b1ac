import { useLingui } from '@lingui/react/macro';
import { Field } from '@salon/ui/components/field';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen, type DestructiveAction } from '../../components/form-screen';
import { StaffOrEveryoneChoice } from '../calendar/staff-filter';
import { useStaff } from '../staff/staff-queries';
import { AffectedAppointments } from './affected-appointments';
import { PeriodFields } from './period-fields';
import { timeBlockFormSchema, type TimeBlockFields, type TimeBlockFormValues } from './time-block-form-schema';
import { toBounds, type TimeBlockPeriod } from './time-block-period';

interface TimeBlockFormProps {
  title: string;
  defaultValues: TimeBlockFormValues;
  onSubmit: (fields: TimeBlockFields) => Promise<unknown>;
  destructiveAction?: DestructiveAction;
}

export function TimeBlockForm({ defaultValues, ...screenProps }: TimeBlockFormProps): ReactNode {
  const { t } = useLingui();
  const { data: staff = [] } = useStaff();
  const form = useSchemaForm(timeBlockFormSchema, defaultValues);
  const { field: staffField } = useController({ control: form.control, name: 'staffId' });
  const { field: allDayField } = useController({ control: form.control, name: 'isAllDay' });
  const { field: startField } = useController({ control: form.control, name: 'start' });
  const { field: endField, fieldState: endState } = useController({ control: form.control, name: 'end' });
  const staffId = staffField.value ?? null;
  const selectableStaff = staff.filter(({ id, active }) => active || id === staffId);
  const period = { isAllDay: allDayField.value, start: startField.value, end: endField.value };

  function changePeriod({ isAllDay, start, end }: TimeBlockPeriod): void {
    allDayField.onChange(isAllDay);
    startField.onChange(start);
    endField.onChange(end);
  }

  return (
    <FormScreen form={form} {...screenProps}>
      <FormTextField form={form} name="reason" label={t`Reason (optional)`} placeholder={t`Break, day off, holiday`} />
      {selectableStaff.length > 1 && (
        <Field label={t`Staff member`}>
          <StaffOrEveryoneChoice staff={selectableStaff} staffId={staffId} onChange={staffField.onChange} />
        </Field>
      )}
      <PeriodFields period={period} error={endState.error?.message} onChange={changePeriod} />
      <AffectedAppointments timeBlock={{ staffId, ...toBounds(period) }} />
    </FormScreen>
  );
}
