import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Section } from '@salon/ui/components/section';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { OfflineBar } from '../../offline/offline-bar';
import { useSignOut } from '../../offline/use-sign-out';
import { useSession } from '../../session/session-context';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { user } = useSession();
  const signOut = useSignOut();

  return (
    <>
      {user?.role === 'owner' && <OfflineBar />}
      <Screen title={t`Settings`}>
        <Section title={t`Account`}>
          <ListCard>
            <ListRow icon={Mail} title={t`E-mail address`} subtitle={user?.email} />
          </ListCard>
        </Section>
        <Button variant="secondary" icon={LogOut} label={t`Sign out`} onPress={signOut} />
      </Screen>
    </>
  );
}
