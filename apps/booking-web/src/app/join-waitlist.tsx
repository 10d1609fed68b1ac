import type { FormProps } from '@salon/booking/forms/form-step';
import { JoinWaitlistScreen } from '@salon/booking/waitlist/join-waitlist-screen';
import type { ReactNode } from 'react';
import { FormLoader } from '../forms/form-loader';
import { useSlug } from '../page-data';

export default function JoinWaitlistRoute(): ReactNode {
  return <JoinWaitlistScreen slug={useSlug()} Form={LazyWaitlistForm} />;
}

function LazyWaitlistForm(props: FormProps): ReactNode {
  return <FormLoader {...props}>{({ WaitlistForm }) => <WaitlistForm {...props} />}</FormLoader>;
}
