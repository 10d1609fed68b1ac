import { useLingui } from '@lingui/react/macro';
import type { PublicBusiness } from '@salon/api/routes/public-business';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { getBusinessQueryOptions } from '../queries';
import { QueryScreen } from './query-screen';

interface BusinessLoaderProps {
  slug: string;
  children: (business: PublicBusiness) => ReactNode;
}

export function BusinessLoader({ slug, children }: BusinessLoaderProps): ReactNode {
  const { t } = useLingui();
  const { api } = useBookingContext();
  const query = useQuery(getBusinessQueryOptions(api, slug));
  return (
    <QueryScreen query={query} title={t`Book an appointment`} notFoundTitle={t`Salon not found`}>
      {children}
    </QueryScreen>
  );
}
