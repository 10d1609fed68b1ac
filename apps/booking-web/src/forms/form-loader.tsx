import { useLingui } from '@lingui/react/macro';
import type { FormProps } from '@salon/booking/forms/form-step';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import type { ReactNode } from 'react';
import { PageContainer } from '../shell/page-container';
import type { forms } from './form-chunk';
import { useForms } from './use-forms';

interface FormLoaderProps extends FormProps {
  children: (loadedForms: typeof forms) => ReactNode;
}

/** Shows the step's summary until its form has loaded. */
export function FormLoader({ selection, containerProps, summary, children }: FormLoaderProps): ReactNode {
  const { t } = useLingui();
  const query = useForms();
  const { formattedPhone } = selection.business;

  if (query.data) return children(query.data);
  return (
    <PageContainer {...containerProps}>
      {summary}
      <noscript>
        <Notice message={t`Turn on JavaScript for this last step, or call ${formattedPhone}.`} />
      </noscript>
      <QueryContent query={query}>{children}</QueryContent>
    </PageContainer>
  );
}
