import { useLingui } from '@lingui/react/macro';
import type { WaitlistEntry } from '@salon/api/routes/waitlist';
import { joinServiceNames } from '@salon/domain/service-names';
import { Badge } from '@salon/ui/components/badge';
import { Card } from '@salon/ui/components/card';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useConfirmation } from '../../components/use-confirmation';
import { ClientAvatar } from '../clients/client-avatar';
import { ContactButtons } from '../clients/contact-buttons';
import { useRemoveWaitlistEntry } from '../schedule/waitlist-queries';
import { BookEntryButton } from './book-entry-button';

export function WaitlistEntryCard({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const { name, phone, serviceNames, staffName, notifiedAt } = entry;

  return (
    <Card gap="md">
      <Row gap="md">
        <ClientAvatar name={name} />
        <Column isFlexible>
          <Text isStrong>{name}</Text>
          <Text variant="detail" color="textMuted">
            {joinServiceNames(serviceNames)}
          </Text>
          {staffName ? <Text variant="detail" color="textMuted">{t`with ${staffName}`}</Text> : null}
        </Column>
        <RemoveEntryButton entry={entry} />
      </Row>
      {notifiedAt ? (
        <Badge tone="neutral" icon={BellRing} label={t`Message sent ${{ dateTime: formatDateTime(notifiedAt) }}`} />
      ) : null}
      <Column gap="sm">
        <ContactButtons phone={phone} />
        <BookEntryButton entry={entry} />
      </Column>
    </Card>
  );
}

function RemoveEntryButton({ entry: { id, name } }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useLingui();
  const askConfirmation = useConfirmation();
  const removeEntry = useRemoveWaitlistEntry();
  const { runAction, isRunning } = useActionRunner();

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Remove ${name} from the waitlist?`,
      message: t`They won't get a message if a time opens up.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    });
    if (isConfirmed) await removeEntry(id);
  }

  return (
    <IconButton
      icon={X}
      color="textMuted"
      label={t`Remove ${name}`}
      disabled={isRunning}
      onPress={() => runAction(confirmAndRemove)}
    />
  );
}
