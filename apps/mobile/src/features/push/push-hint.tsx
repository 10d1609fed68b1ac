import { useLingui } from '@lingui/react/macro';
import { Notice } from '@salon/ui/components/notice';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { NoticeAction } from '../../components/notice-action';
import { useActionRunner } from '../../components/use-action-runner';
import { useDependencies } from '../../dependencies';
import { usePushPermission, usePushRegistration, useRequestPushPermission } from './push-queries';

/** Says why this device receives no pushes, and renders nothing when it does. */
export function PushHint(): ReactNode {
  const { t } = useLingui();
  const { openSettings } = useDependencies();
  const { runAction } = useActionRunner();
  const permission = usePushPermission();
  const { isError: hasRegistrationFailed } = usePushRegistration();
  const requestPermission = useRequestPushPermission();

  if (permission === undefined) return null;
  if (permission === 'granted') {
    if (!hasRegistrationFailed) return null;
    return (
      <Notice icon={BellOff} message={t`Notifications aren't available on this phone, so you get e-mail instead.`} />
    );
  }
  return (
    <Notice icon={BellOff} message={t`Notifications are off on this phone, so you get e-mail instead.`}>
      {permission === 'requestable' ? (
        <NoticeAction label={t`Turn on notifications`} onPress={requestPermission} />
      ) : (
        <NoticeAction label={t`Open phone settings`} onPress={() => runAction(openSettings)} />
      )}
    </Notice>
  );
}
