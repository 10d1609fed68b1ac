import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { formatPhone } from '@salon/domain/phone';
import { preventLineBreaks } from '@salon/domain/prevent-line-breaks';
import { getDatePart } from '@salon/domain/wall-clock';
import { Badge } from '@salon/ui/components/badge';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { ClientAvatar } from './client-avatar';

export function ClientRow({ client, onPress }: { client: Client; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const { formatDateWithYear } = useFormatters();
  const { name, phone, email, visitCount, lastVisitAt } = client;

  const visitDetails = [t({ message: plural(visitCount, { 0: 'No visits yet', one: '# visit', other: '# visits' }) })];
  if (lastVisitAt) {
    const date = preventLineBreaks(formatDateWithYear(getDatePart(lastVisitAt)));
    visitDetails.push(t`last on ${date}`);
  }

  return (
    <ListRow
      title={name}
      subtitle={phone ? formatPhone(phone) : email}
      leading={<ClientAvatar name={name} />}
      onPress={onPress}
    >
      <Text variant="caption" color="textMuted">
        {visitDetails.join(' · ')}
      </Text>
      {client.blocked && <Badge tone="danger" icon={Ban} label={t`Blocked`} />}
    </ListRow>
  );
}
