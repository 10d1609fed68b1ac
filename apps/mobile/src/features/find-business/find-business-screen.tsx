import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useVisitedBusinesses } from '../booking/booking-queries';
import { getBusinessHref } from '../links/get-business-href';
import { SearchCard } from './search-card';

export function FindBusinessScreen(): ReactNode {
  const { t } = useLingui();
  const businessesQuery = useVisitedBusinesses();

  return (
    <Screen title={t`Find Business`} onRefresh={businessesQuery.refetch}>
      <SearchCard />
      <QueryContent query={businessesQuery}>
        {(businesses) =>
          businesses.length === 0 ? (
            <Notice icon={QrCode} message={t`Does the salon have a QR code? Scan it with your phone's camera.`} />
          ) : (
            <Section title={t`Your salons`}>
              <ListCard>
                {businesses.map((business) => (
                  <ListRow
                    key={business.slug}
                    icon={Store}
                    title={business.name}
                    subtitle={business.addressText}
                    onPress={() => router.push(getBusinessHref(business))}
                  />
                ))}
              </ListCard>
            </Section>
          )
        }
      </QueryContent>
    </Screen>
  );
}
