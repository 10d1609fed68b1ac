import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../i18n/error-messages';
import { Notice } from './notice';

/** Renders nothing while `error` is `null`. */
export function ErrorNotice({ error, children }: { error: Error | null; children?: ReactNode }): ReactNode {
  const { t } = useLingui();
  if (!error) return null;

  return (
    <Notice tone="danger" message={t(getErrorMessage(error))}>
      {children}
    </Notice>
  );
}
