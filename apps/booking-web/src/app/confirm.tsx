import { ConfirmScreen } from '@salon/booking/confirm/confirm-screen';
import type { FormProps } from '@salon/booking/forms/form-step';
import type { ReactNode } from 'react';
import { FormLoader } from '../forms/form-loader';
import { useSlug } from '../page-data';

export default function ConfirmRoute(): ReactNode {
  return <ConfirmScreen slug={useSlug()} Form={LazyConfirmForm} />;
}

function LazyConfirmForm(props: FormProps): ReactNode {
  return <FormLoader {...props}>{({ ConfirmForm }) => <ConfirmForm {...props} />}</FormLoader>;
}
