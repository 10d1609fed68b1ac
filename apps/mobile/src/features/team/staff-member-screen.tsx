import { useLingui } from '@lingui/react/macro';
import type { StaffMember } from '@salon/api/routes/staff';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { IconButton } from '@salon/ui/components/icon-button';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { LeaveSection } from './leave-section';
import { ReassignmentSection } from './reassignment-section';
import { StaffMemberContent } from './staff-member-content';
import { StaffRow } from './staff-row';
import { useArchiveStaffMember, useUpdateStaffMember } from './team-queries';

export function StaffMemberScreen(): ReactNode {
  return (
    <StaffMemberContent>
      {(member, { staff }) =>
        member.active ? (
          <ActiveStaffMember member={member} staff={staff} />
        ) : (
          <ArchivedStaffMember member={member} staff={staff} />
        )
      }
    </StaffMemberContent>
  );
}

interface StaffMemberProps {
  member: StaffMember;
  staff: StaffMember[];
}

function ActiveStaffMember({ member, staff }: StaffMemberProps): ReactNode {
  const { t } = useLingui();
  const { showError } = useToasts();
  const askConfirmation = useConfirmation();
  const { id, name } = member;
  const archiveStaffMember = useArchiveStaffMember(id);
  const hasColleague = staff.some((other) => other.active && other.id !== id);
  const openForm = (): void => router.push(`/team/${id}/edit`);

  async function confirmAndArchive(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Archive ${name}?`,
      message: t`Nobody can book with ${name} after this. Upcoming appointments stay, and you can reassign them next.`,
      confirmLabel: t`Archive`,
      isDestructive: true,
    });
    if (isConfirmed) archiveStaffMember.mutate(undefined, { onError: showError });
  }

  return (
    <Screen title={name} headerRight={<IconButton icon={Pencil} label={t`Edit team member`} onPress={openForm} />}>
      <ListCard>
        <StaffRow member={member} onPress={openForm} />
      </ListCard>
      <LeaveSection staffId={id} />
      {hasColleague && (
        <Button
          variant="destructive"
          label={t`Archive team member`}
          isLoading={archiveStaffMember.isPending}
          onPress={confirmAndArchive}
        />
      )}
    </Screen>
  );
}

function ArchivedStaffMember({ member, staff }: StaffMemberProps): ReactNode {
  const { t } = useLingui();
  const { showError } = useToasts();
  const updateStaffMember = useUpdateStaffMember();

  return (
    <Screen title={member.name}>
      <ListCard>
        <StaffRow member={member} />
      </ListCard>
      <Button
        variant="secondary"
        label={t`Restore team member`}
        isLoading={updateStaffMember.isPending}
        onPress={() => updateStaffMember.mutate({ id: member.id, active: true }, { onError: showError })}
      />
      <ReassignmentSection staffId={member.id} colleagues={staff.filter(({ active }) => active)} />
    </Screen>
  );
}
