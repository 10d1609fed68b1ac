import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SelectionLoader } from '../components/selection-loader';
import { FormStep, type FormScreenProps } from '../forms/form-step';

const SLOT_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:00\+0[12]:00$/;

/** `Form` is `ConfirmForm`, or a component that loads it. */
export function ConfirmScreen({ slug, Form }: FormScreenProps): ReactNode {
  const { t } = useLingui();
  return (
    <SelectionLoader slug={slug}>
      {(selection, { start = '' }) => (
        <FormStep
          title={t`Confirm your booking`}
          selection={selection}
          start={SLOT_PATTERN.test(start) ? start : ''}
          Form={Form}
        />
      )}
    </SelectionLoader>
  );
}
