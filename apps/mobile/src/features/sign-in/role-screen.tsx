import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useToasts } from '../../components/use-toasts';
import { useSignOut } from '../../offline/use-sign-out';
import { useUpdateUser } from '../../session/use-update-user';

export function RoleScreen(): ReactNode {
  const { t } = useLingui();
  const { showError } = useToasts();
  const updateUser = useUpdateUser();
  const signOut = useSignOut();

  return (
    <Screen title="">
      <Column gap="sm">
        <Text variant="title" headingLevel={1}>{t`How will you use the app?`}</Text>
        <Text color="textMuted">{t`You can switch later in Settings.`}</Text>
      </Column>
      <ListCard>
        <ListRow
          icon={Store}
          title={t`I have a business`}
          subtitle={t`Manage your calendar, clients and booking page`}
          disabled={updateUser.isPending}
          onPress={() => updateUser.mutate({ role: 'owner' }, { onError: showError })}
        />
        <ListRow
          icon={CalendarHeart}
          title={t`I'm a client`}
          subtitle={t`Book appointments and collect stamps`}
          disabled={updateUser.isPending}
          onPress={() => updateUser.mutate({ role: 'client' }, { onError: showError })}
        />
      </ListCard>
      <Button variant="plain" label={t`Sign out`} onPress={signOut} />
    </Screen>
  );
}
