import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { ClientAvatar } from '../clients/client-avatar';
import { useClient } from '../clients/client-queries';

const changeIcon = <Icon icon={ChevronsUpDown} color="primary" />;

export function SelectedClientCard({ clientId, onPress }: { clientId: string | null; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <ListCard>
      {clientId ? (
        <SelectedClientRow clientId={clientId} onPress={onPress} />
      ) : (
        <ListRow icon={Footprints} title={t`Walk-in`} trailing={changeIcon} onPress={onPress} />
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
      trailing={changeIcon}
      onPress={onPress}
    />
  );
}
