import { useLingui } from '@lingui/react/macro';
import { performsServices } from '@salon/domain/staff-services';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Field } from '@salon/ui/components/field';
import type { ReactNode } from 'react';
import { useStaff } from '../staff/staff-queries';

interface StaffFieldProps {
  staffId: string;
  serviceIds: string[];
  onChange: (staffId: string) => void;
}

/** Renders nothing when there is no other staff member to choose. */
export function StaffField({ staffId, serviceIds, onChange }: StaffFieldProps): ReactNode {
  const { t } = useLingui();
  const { data: staff = [] } = useStaff();
  const activeStaff = staff.filter(({ active }) => active);
  if (activeStaff.every(({ id }) => id === staffId)) return null;

  const selectedMember = activeStaff.find(({ id }) => id === staffId);
  const isUnusualChoice = selectedMember && !performsServices(selectedMember, serviceIds);

  return (
    <Field label={t`With`} hint={isUnusualChoice ? t`This team member doesn't normally do these services.` : undefined}>
      <ChoiceGroup
        label={t`With`}
        options={activeStaff.map(({ id, name }) => ({ value: id, label: name }))}
        value={staffId}
        onChange={onChange}
      />
    </Field>
  );
}
