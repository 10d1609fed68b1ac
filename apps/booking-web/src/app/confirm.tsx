import type { ConfirmFormProps } from '@salon/booking/confirm/confirm-form';
import { ConfirmScreen } from '@salon/booking/confirm/confirm-screen';
import type { ReactNode } from 'react';
import { FormLoader } from '../forms/form-loader';
import { useSlug } from '../page-data';

export default function ConfirmRoute(): ReactNode {
  return <ConfirmScreen slug={useSlug()} Form={LazyConfirmForm} />;
}

function LazyConfirmForm(props: ConfirmFormProps): ReactNode {
  return <FormLoader {...props}>{({ ConfirmForm }) => <ConfirmForm {...props} />}</FormLoader>;
}
