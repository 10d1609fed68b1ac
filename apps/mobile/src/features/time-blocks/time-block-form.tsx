import { useLingui } from '@lingui/react/macro';
import { Field } from '@salon/ui/components/field';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen, KEEP_FORM_OPEN, type DestructiveAction } from '../../components/form-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { StaffOrEveryoneChoice } from '../calendar/staff-filter';
import { useStaff } from '../staff/staff-queries';
import { AffectedAppointments, getAffectedMessage } from './affected-appointments';
import { PeriodFields } from './period-fields';
import { timeBlockFormSchema, type TimeBlockFields, type TimeBlockFormValues } from './time-block-form-schema';
import { toBounds, type TimeBlockPeriod } from './time-block-period';
import { useAffectedAppointments } from './use-affected-appointments';

interface TimeBlockFormProps {
  title: string;
  defaultValues: TimeBlockFormValues;
  onSubmit: (fields: TimeBlockFields) => Promise<unknown>;
  destructiveAction?: DestructiveAction;
}

export function TimeBlockForm({ defaultValues, onSubmit, ...screenProps }: TimeBlockFormProps): ReactNode {
  const { t } = useLingui();
  const askConfirmation = useConfirmation();
  const { data: staff = [] } = useStaff();
  const form = useSchemaForm(timeBlockFormSchema, defaultValues);
  const { field: staffField } = useController({ control: form.control, name: 'staffId' });
  const { field: allDayField } = useController({ control: form.control, name: 'isAllDay' });
  const { field: startField } = useController({ control: form.control, name: 'start' });
  const { field: endField, fieldState: endState } = useController({ control: form.control, name: 'end' });
  const staffId = staffField.value ?? null;
  const selectableStaff = staff.filter(({ id, active }) => active || id === staffId);
  const period = { isAllDay: allDayField.value, start: startField.value, end: endField.value };
  const affected = useAffectedAppointments({ staffId, ...toBounds(period) });

  function changePeriod({ isAllDay, start, end }: TimeBlockPeriod): void {
    allDayField.onChange(isAllDay);
    startField.onChange(start);
    endField.onChange(end);
  }

  // On a small screen, the list of affected appointments can be scrolled out of view.
  async function confirmAndSubmit(fields: TimeBlockFields): Promise<unknown> {
    if (affected.appointments.length === 0) return onSubmit(fields);

    const isConfirmed = await askConfirmation({
      title: t`Block this time?`,
      message: t(getAffectedMessage(affected.appointments.length)),
      confirmLabel: t`Save anyway`,
    });
    return isConfirmed ? onSubmit(fields) : KEEP_FORM_OPEN;
  }

  return (
    <FormScreen form={form} onSubmit={confirmAndSubmit} {...screenProps}>
      <FormTextField form={form} name="reason" label={t`Reason (optional)`} placeholder={t`Break, day off, holiday`} />
      {selectableStaff.length > 1 && (
        <Field label={t`Team member`}>
          <StaffOrEveryoneChoice staff={selectableStaff} staffId={staffId} onChange={staffField.onChange} />
        </Field>
      )}
      <PeriodFields period={period} error={endState.error?.message} onChange={changePeriod} />
      <AffectedAppointments {...affected} />
    </FormScreen>
  );
}
