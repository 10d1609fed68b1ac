import { useLingui } from '@lingui/react/macro';
import { isLocalDate } from '@salon/domain/local-date';
import type { ReactNode } from 'react';
import { SelectionLoader } from '../components/selection-loader';
import { FormStep, type FormScreenProps } from '../forms/form-step';

/** `Form` is `WaitlistForm`, or a component that loads it. */
export function JoinWaitlistScreen({ slug, Form }: FormScreenProps): ReactNode {
  const { t } = useLingui();
  return (
    <SelectionLoader slug={slug}>
      {(selection, { date = '' }) => (
        <FormStep title={t`Waitlist`} selection={selection} start={isLocalDate(date) ? date : ''} Form={Form} />
      )}
    </SelectionLoader>
  );
}
