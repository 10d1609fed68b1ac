import { useLingui } from '@lingui/react/macro';
import type { StaffMember } from '@salon/api/routes/staff';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ReassignmentCard } from './reassignment-card';
import { useUpcomingAppointments } from './team-queries';

interface ReassignmentSectionProps {
  staffId: string;
  /** The staff members who can take over. */
  colleagues: StaffMember[];
}

export function ReassignmentSection({ staffId, colleagues }: ReassignmentSectionProps): ReactNode {
  const { t } = useLingui();
  const appointmentsQuery = useUpcomingAppointments(staffId);

  return (
    <Section title={t`Appointments to reassign`}>
      <QueryContent query={appointmentsQuery}>
        {(appointments) =>
          appointments.length === 0 ? (
            <Notice tone="primary" icon={CircleCheck} message={t`There are no upcoming appointments left.`} />
          ) : (
            appointments.map((appointment) => (
              <ReassignmentCard key={appointment.id} appointment={appointment} colleagues={colleagues} />
            ))
          )
        }
      </QueryContent>
    </Section>
  );
}
