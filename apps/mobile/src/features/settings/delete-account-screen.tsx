import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { ListRow } from '@salon/ui/components/list-row';
import { Section } from '@salon/ui/components/section';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Store from 'lucide-react-native/icons/store';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useSession } from '../../session/session-context';
import { useDeleteAccount } from './use-delete-account';
import { useExportHint } from './use-export-hint';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLingui();
  const { user } = useSession();
  const deleteAccount = useDeleteAccount();

  return (
    <Screen title={t`Delete account`}>
      {user?.businessId ? <BusinessConsequences /> : null}
      <AccountConsequences />
      <ErrorNotice error={deleteAccount.error} />
      <Button
        variant="destructive"
        label={t`Delete my account`}
        isLoading={deleteAccount.isPending}
        onPress={() => deleteAccount.mutate()}
      />
    </Screen>
  );
}

function BusinessConsequences(): ReactNode {
  const { t } = useLingui();
  const exportHint = useExportHint();
  return (
    <Section title={t`What happens to your salon`}>
      <ListCard>
        <ListRow
          icon={Store}
          title={t`Your salon is deleted`}
          subtitle={t`That includes your booking page, calendar and clients. Your subscription ends.`}
        />
        <ListRow
          icon={Users}
          title={t`Your clients' appointments are cancelled`}
          subtitle={t`They get an e-mail, and a refund of what they paid online.`}
        />
        <ListRow icon={Download} title={t`First export what you want to keep`} subtitle={exportHint} />
      </ListCard>
    </Section>
  );
}

function AccountConsequences(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`What happens to your account`}>
      <ListCard>
        <ListRow
          icon={CalendarX}
          title={t`Your own upcoming appointments are cancelled`}
          subtitle={t`If free cancellation has ended, the salon keeps your deposit.`}
        />
        <ListRow
          icon={UserRoundX}
          title={t`Your details and stamps are erased`}
          subtitle={t`Also at the salons you visited, and on this phone.`}
        />
        <ListRow
          icon={ReceiptEuro}
          title={t`Payment records are kept`}
          subtitle={t`The law requires this. They no longer show who you are.`}
        />
      </ListCard>
    </Section>
  );
}
