import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@salon/domain/phone';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Section } from '@salon/ui/components/section';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { OfflineBar } from '../../offline/offline-bar';
import { useSignOut } from '../../offline/use-sign-out';
import { useSession } from '../../session/session-context';
import { LanguageSection } from './language-section';
import { NotificationsSection } from './notifications-section';
import { PrivacySection } from './privacy-section';
import { RoleSwitchRow } from './role-switch-row';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { user } = useSession();
  const signOut = useSignOut();
  if (!user) return null;

  return (
    <>
      {user.role === 'owner' && <OfflineBar />}
      <Screen title={t`Settings`}>
        <Section title={t`Account`}>
          <ListCard>
            <ListRow icon={Mail} title={t`E-mail address`} subtitle={user.email} />
            <ListRow
              icon={UserRound}
              title={t`Name and phone`}
              subtitle={[user.name, user.phone && formatPhone(user.phone)].filter(Boolean).join('\n')}
              onPress={() => router.push('/profile')}
            />
            <RoleSwitchRow user={user} />
          </ListCard>
        </Section>
        <NotificationsSection user={user} />
        <LanguageSection locale={user.locale} />
        <PrivacySection />
        <Button variant="secondary" icon={LogOut} label={t`Sign out`} onPress={signOut} />
      </Screen>
    </>
  );
}
