import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { ClientAvatar } from '../clients/client-avatar';
import { useClient } from '../clients/client-queries';

export function SelectedClientCard({ clientId, onPress }: { clientId: string | null; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <ListCard>
      {clientId ? (
        <SelectedClientRow clientId={clientId} onPress={onPress} />
      ) : (
        <ListRow icon={Footprints} title={t`Walk-in`} trailing={<ChangeLabel />} onPress={onPress} />
      )}
    </ListCard>
  );
}

function SelectedClientRow({ clientId, onPress }: { clientId: string; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const { data: client } = useClient(clientId);
  return (
    <ListRow
      title={client?.name ?? t`Client`}
      leading={client && <ClientAvatar name={client.name} />}
      trailing={<ChangeLabel />}
      onPress={onPress}
    />
  );
}

function ChangeLabel(): ReactNode {
  const { t } = useLingui();
  return <Text variant="detail" color="primary" isStrong>{t`Change`}</Text>;
}
