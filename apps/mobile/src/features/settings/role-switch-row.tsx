import { useLingui } from '@lingui/react/macro';
import type { User } from '@salon/api/routes/users';
import { ListRow } from '@salon/ui/components/list-row';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useToasts } from '../../components/use-toasts';
import { useUpdateUser } from '../../session/use-update-user';

/** After the switch, the guards in `RootNavigator` lead to the other role's home screen. */
export function RoleSwitchRow({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const { showError } = useToasts();
  const updateUser = useUpdateUser();
  const isOwner = user.role === 'owner';
  const ownerRoleTitle = user.businessId ? t`Switch to your salon` : t`Set up your own salon`;

  return (
    <ListRow
      icon={ArrowLeftRight}
      title={isOwner ? t`Use the app as a client` : ownerRoleTitle}
      subtitle={t`You can switch back at any time.`}
      disabled={updateUser.isPending}
      onPress={() => updateUser.mutate({ role: isOwner ? 'client' : 'owner' }, { onError: showError })}
    />
  );
}
