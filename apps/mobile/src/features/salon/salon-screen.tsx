import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { router } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';

export function SalonScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Salon`}>
      <ListCard>
        <ListRow icon={Scissors} title={t`Services`} onPress={() => router.push('/services')} />
      </ListCard>
    </Screen>
  );
}
