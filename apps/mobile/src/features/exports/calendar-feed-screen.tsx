import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Card, ListCard } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Screen } from '../../components/screen';
import { useActionRunner } from '../../components/use-action-runner';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { useCalendarFeed, useCalendarFeedWrites } from './calendar-feed-queries';

export function CalendarFeedScreen(): ReactNode {
  const { t } = useLingui();
  const feedQuery = useCalendarFeed();
  return (
    <Screen title={t`Calendar link`} onRefresh={feedQuery.refetch}>
      <QueryContent query={feedQuery}>{({ url }) => (url ? <ActiveFeed url={url} /> : <InactiveFeed />)}</QueryContent>
    </Screen>
  );
}

function InactiveFeed(): ReactNode {
  const { t } = useLingui();
  const { createUrl } = useCalendarFeedWrites();
  const { runAction, isRunning } = useActionRunner();
  return (
    <EmptyState
      icon={CalendarSync}
      title={t`See your appointments in your own calendar app`}
      message={t`A private link shows the time, client and service in Apple Calendar, Google Calendar or Outlook. Notes stay here.`}
    >
      <Button label={t`Create a link`} isLoading={isRunning} onPress={() => runAction(createUrl)} />
    </EmptyState>
  );
}

function ActiveFeed({ url }: { url: string }): ReactNode {
  const { t } = useLingui();
  const { copyText, openUrl } = useDependencies();
  const { createUrl, revokeUrl } = useCalendarFeedWrites();
  const { runAction } = useActionRunner();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();

  async function copyUrl(): Promise<void> {
    await copyText(url);
    showSuccess(t`Link copied`);
  }

  async function confirmRevocation(confirmLabel: string, action: () => Promise<unknown>): Promise<void> {
    const title = t`The current link will stop working`;
    if (await askConfirmation({ title, confirmLabel, isDestructive: true })) runAction(action);
  }

  return (
    <>
      <Card gap="md">
        <Text variant="heading" headingLevel={2}>{t`Your link is ready`}</Text>
        <Text variant="detail" color="textMuted">
          {t`For Google Calendar, open calendar.google.com on a computer and paste the link under Other calendars, From URL. A change can take several hours to appear there.`}
        </Text>
        {/* Android has no standard handler for a webcal URL. */}
        {Platform.OS === 'ios' && (
          <Button
            icon={CalendarPlus}
            label={t`Add to Apple Calendar`}
            onPress={() => runAction(() => openUrl(url.replace(/^https?/, 'webcal')))}
          />
        )}
        <Button variant="secondary" icon={Copy} label={t`Copy link`} onPress={() => runAction(copyUrl)} />
      </Card>
      <Notice icon={Lock} message={t`Anyone with this link can see your appointments and your clients' names.`} />
      <ListCard>
        <ListRow
          icon={RefreshCw}
          title={t`Replace the link`}
          onPress={() => confirmRevocation(t`Replace the link`, createUrl)}
        />
        <ListRow
          icon={Unlink}
          title={t`Turn the link off`}
          onPress={() => confirmRevocation(t`Turn the link off`, revokeUrl)}
        />
      </ListCard>
    </>
  );
}
