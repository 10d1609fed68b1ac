import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { StaffMember } from '@salon/api/routes/staff';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { QueryContent } from '@salon/ui/components/query-content';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { type } from 'arktype';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen, KEEP_FORM_OPEN } from '../../components/form-screen';
import { RecordContent } from '../../components/record-content';
import { selectStaffId } from '../appointments/select-staff-id';
import { SlotFields } from '../appointments/slot-fields';
import { StaffField } from '../appointments/staff-field';
import { useMoveAppointment, type AppointmentSlot } from '../appointments/use-move-appointment';
import { useAppointment } from '../schedule/calendar-queries';
import { useDescribeClient } from '../schedule/use-describe-client';
import { useStaff } from '../staff/staff-queries';

const moveFormSchema = type({ start: 'string', staffId: 'string' });

export function MoveAppointmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const staffQuery = useStaff();
  return (
    <RecordContent query={useAppointment(id)}>
      {(appointment) => (
        <QueryContent query={staffQuery}>
          {(staff) => <MoveForm appointment={appointment} staff={staff} />}
        </QueryContent>
      )}
    </RecordContent>
  );
}

function MoveForm({ appointment, staff }: { appointment: Appointment; staff: StaffMember[] }): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const describeClient = useDescribeClient();
  const moveAppointment = useMoveAppointment();
  const defaultValues = { start: appointment.start, staffId: selectStaffId(staff, appointment.staffId) };
  const form = useSchemaForm(moveFormSchema, defaultValues);
  const { field: start } = useController({ control: form.control, name: 'start' });
  const { field: staffId } = useController({ control: form.control, name: 'staffId' });
  const serviceIds = appointment.services.map(({ serviceId }) => serviceId);
  const dateTime = formatDateTime(appointment.start);

  async function submitMove(slot: AppointmentSlot): Promise<unknown> {
    const isMoved = await moveAppointment(appointment, slot);
    return isMoved ? undefined : KEEP_FORM_OPEN;
  }

  return (
    <FormScreen title={t`Move appointment`} form={form} onSubmit={submitMove}>
      <ListCard>
        <ListRow icon={CalendarClock} title={describeClient(appointment)} subtitle={t`Currently ${dateTime}`} />
      </ListCard>
      <StaffField staffId={staffId.value} serviceIds={serviceIds} onChange={staffId.onChange} />
      <SlotFields
        proposal={{ ...appointment, start: start.value, staffId: staffId.value }}
        onChangeStart={start.onChange}
      />
    </FormScreen>
  );
}
