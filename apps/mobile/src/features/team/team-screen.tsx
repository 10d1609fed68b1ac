import { useLingui } from '@lingui/react/macro';
import type { StaffMember } from '@salon/api/routes/staff';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { IconButton } from '@salon/ui/components/icon-button';
import { QueryContent } from '@salon/ui/components/query-content';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useStaff } from '../staff/staff-queries';
import { StaffRow } from './staff-row';

export function TeamScreen(): ReactNode {
  const { t } = useLingui();
  const staffQuery = useStaff();

  return (
    <Screen
      title={t`Team`}
      headerRight={<IconButton icon={Plus} label={t`New team member`} onPress={openNewStaffMember} />}
      onRefresh={staffQuery.refetch}
    >
      <QueryContent query={staffQuery}>{(staff) => <TeamContent staff={staff} />}</QueryContent>
    </Screen>
  );
}

function TeamContent({ staff }: { staff: StaffMember[] }): ReactNode {
  const { t } = useLingui();
  const archivedStaff = staff.filter(({ active }) => !active);

  if (staff.length === 1) {
    return (
      <EmptyState
        icon={Users}
        title={t`Do you work with colleagues?`}
        message={t`Everyone gets their own calendar, and clients choose who they book with.`}
      >
        <Button icon={Plus} label={t`Add a colleague`} onPress={openNewStaffMember} />
      </EmptyState>
    );
  }
  return (
    <>
      <StaffList staff={staff.filter(({ active }) => active)} />
      {archivedStaff.length > 0 && <StaffList staff={archivedStaff} />}
    </>
  );
}

function StaffList({ staff }: { staff: StaffMember[] }): ReactNode {
  return (
    <ListCard>
      {staff.map((member) => (
        <StaffRow key={member.id} member={member} onPress={() => router.push(`/team/${member.id}`)} />
      ))}
    </ListCard>
  );
}

function openNewStaffMember(): void {
  router.push('/team/new');
}
