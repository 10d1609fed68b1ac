import { useLingui } from '@lingui/react/macro';
import { PRODUCT_NAME } from '@salon/domain/product';
import { getDatePart } from '@salon/domain/wall-clock';
import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import { Section } from '@salon/ui/components/section';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useDependencies } from '../../dependencies';
import { useSession } from '../../session/session-context';
import { useExportHint } from './use-export-hint';

export function PrivacySection(): ReactNode {
  const { t } = useLingui();
  const { api, user } = useSession();
  const { apiUrl, openUrl, shareFile } = useDependencies();
  const { runAction, isRunning } = useActionRunner();
  const exportHint = useExportHint();

  async function downloadData(): Promise<void> {
    const data = await api.request('GET /api/me/data', {});
    const filename = `${PRODUCT_NAME}-${getDatePart(data.exportedAt)}.json`;
    await shareFile({ type: 'json', filename, content: JSON.stringify(data, null, 2) });
  }

  return (
    <Section title={t`Privacy`}>
      <ListCard>
        <ListRow
          role="link"
          icon={ShieldCheck}
          title={t`What we store`}
          trailing={<Icon icon={ExternalLink} color="outline" />}
          onPress={() => runAction(() => openUrl(new URL('/privacy', apiUrl).href))}
        />
        <ListRow
          icon={Download}
          title={t`Download my data`}
          subtitle={user?.businessId ? exportHint : undefined}
          disabled={isRunning}
          onPress={() => runAction(downloadData)}
        />
        <ListRow
          leading={<Icon icon={UserRoundX} color="danger" size={22} />}
          title={t`Delete account`}
          onPress={() => router.push('/delete-account')}
        />
      </ListCard>
    </Section>
  );
}
