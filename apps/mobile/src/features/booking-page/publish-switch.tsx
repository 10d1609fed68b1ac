import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/switch-row';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useUpdateBusiness } from '../business/business-queries';
import { useRequestPushPermission } from '../push/push-queries';
import type { ServiceWarning } from './service-warnings';

interface PublishSwitchProps {
  isPublished: boolean;
  warnings: ServiceWarning[];
}

export function PublishSwitch({ isPublished, warnings }: PublishSwitchProps): ReactNode {
  const { t } = useLingui();
  const { showSuccess, showError } = useToasts();
  const askConfirmation = useConfirmation();
  const updateBusiness = useUpdateBusiness();
  const requestPushPermission = useRequestPushPermission();

  function confirmWarnings(): Promise<boolean> {
    const paragraphs = warnings.map(({ message, serviceNames }) => [t(message), ...serviceNames].join('\n• '));
    return askConfirmation({ title: t`Publish anyway?`, message: paragraphs.join('\n\n'), confirmLabel: t`Publish` });
  }

  function handlePublished(): void {
    showSuccess(t`Your booking page is online`);
    requestPushPermission();
  }

  async function publishPage(): Promise<void> {
    if (warnings.length > 0 && !(await confirmWarnings())) return;
    updateBusiness.mutate({ published: true }, { onSuccess: handlePublished, onError: showError });
  }

  function unpublishPage(): void {
    updateBusiness.mutate({ published: false }, { onError: showError });
  }

  return (
    <SwitchRow
      title={t`Published`}
      subtitle={isPublished ? t`Everyone can see your page.` : t`Only you can see your page.`}
      value={updateBusiness.isPending ? Boolean(updateBusiness.variables.published) : isPublished}
      disabled={updateBusiness.isPending}
      onChange={isPublished ? unpublishPage : publishPage}
    />
  );
}
