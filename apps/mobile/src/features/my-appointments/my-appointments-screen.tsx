import { useLingui } from '@lingui/react/macro';
import { invalidateBookings } from '@salon/booking/queries';
import { Separator } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { QueryContent } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { SCREEN_MARGIN } from '@salon/ui/theme/metrics';
import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../components/use-current-time';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { useBookings, useLoyaltyCards } from '../booking/booking-queries';
import { PastBookingRow } from './booking-rows';
import { groupBookings } from './group-bookings';
import { StampCardsSection } from './stamp-cards-section';
import { UpcomingSection } from './upcoming-section';

export function MyAppointmentsScreen(): ReactNode {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const bookingsQuery = useBookings();
  const cardsQuery = useLoyaltyCards();
  const refreshProps = usePullToRefresh(() => Promise.all([bookingsQuery.refetch(), cardsQuery.refetch()]));
  const { upcomingBookings, pastBookings } = groupBookings(bookingsQuery.data ?? [], useCurrentTime());
  const cards = cardsQuery.data ?? [];

  // A payment can confirm a booking while another screen covers this one.
  useFocusEffect(useCallback(() => invalidateBookings(queryClient), [queryClient]));

  return (
    <QueryContent query={bookingsQuery}>
      {() => (
        <FlashList
          {...refreshProps}
          data={pastBookings}
          keyExtractor={({ appointment }) => appointment.id}
          renderItem={({ item }) => <PastBookingRow booking={item} />}
          ItemSeparatorComponent={Separator}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Column gap="xl">
              <UpcomingSection bookings={upcomingBookings} />
              {cards.length > 0 && <StampCardsSection cards={cards} />}
              {pastBookings.length > 0 && (
                <Section title={t`Past appointments`}>
                  <Separator />
                </Section>
              )}
            </Column>
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_MARGIN } });
