import { useLingui } from '@lingui/react/macro';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { NoticeAction } from '../../components/notice-action';
import type { ServiceWarning } from './service-warnings';

export function ServiceWarningNotice({ warning }: { warning: ServiceWarning }): ReactNode {
  const { t } = useLingui();
  const { message, serviceNames, action } = warning;
  return (
    <Notice tone="warning" message={t(message)}>
      {serviceNames.length > 0 && (
        <Text variant="detail" isStrong>
          {serviceNames.join(', ')}
        </Text>
      )}
      <NoticeAction label={t(action.label)} onPress={action.openScreen} />
    </Notice>
  );
}
