import { useLingui } from '@lingui/react/macro';
import type { User } from '@salon/api/routes/users';
import { ListCard } from '@salon/ui/components/card';
import { Section } from '@salon/ui/components/section';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/switch-row';
import { useToasts } from '../../components/use-toasts';
import { useUpdateUser } from '../../session/use-update-user';
import { PushHint } from '../push/push-hint';

export function NotificationsSection({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  // A business's notifications continue while its owner uses the client role.
  const hasOwnerToggles = user.role === 'owner' || user.businessId !== null;

  return (
    <Section title={t`Notifications`}>
      <PushHint />
      <ListCard>
        {user.role === 'client' && (
          <ToggleRow
            user={user}
            name="notifyReminders"
            title={t`Reminders`}
            subtitle={t`A day before your appointment`}
          />
        )}
        {hasOwnerToggles && <ToggleRow user={user} name="notifyNewBookings" title={t`New bookings`} />}
        {hasOwnerToggles && <ToggleRow user={user} name="notifyBookingChanges" title={t`Moves and cancellations`} />}
      </ListCard>
    </Section>
  );
}

interface ToggleRowProps {
  user: User;
  name: 'notifyReminders' | 'notifyNewBookings' | 'notifyBookingChanges';
  title: string;
  subtitle?: string;
}

function ToggleRow({ user, name, title, subtitle }: ToggleRowProps): ReactNode {
  const { showError } = useToasts();
  const updateUser = useUpdateUser();
  const pendingValue = updateUser.isPending ? updateUser.variables[name] : undefined;

  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      value={pendingValue ?? user[name]}
      disabled={updateUser.isPending}
      onChange={(value) => updateUser.mutate({ [name]: value }, { onError: showError })}
    />
  );
}
