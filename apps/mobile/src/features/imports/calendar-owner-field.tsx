import { useLingui } from '@lingui/react/macro';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Field } from '@salon/ui/components/field';
import type { ReactNode } from 'react';
import { useStaff } from '../staff/staff-queries';

interface CalendarOwnerFieldProps {
  /** `null` means the whole team. */
  staffId: string | null;
  onChange: (staffId: string | null) => void;
}

/** Renders nothing in a one-person business. */
export function CalendarOwnerField({ staffId, onChange }: CalendarOwnerFieldProps): ReactNode {
  const { t } = useLingui();
  const { data: staff = [] } = useStaff();
  const staffOptions = staff.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name }));
  if (staffOptions.length < 2) return null;

  const label = t`Whose calendar is this?`;
  return (
    <Field label={label} hint={staffId ? undefined : t`Each appointment goes to someone who is free.`}>
      <ChoiceGroup
        label={label}
        options={[{ value: null, label: t`Whole team` }, ...staffOptions]}
        value={staffId}
        onChange={onChange}
      />
    </Field>
  );
}
