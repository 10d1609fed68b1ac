import { useLingui } from '@lingui/react/macro';
import type { Payment } from '@salon/api/routes/payments';
import { getDatePart } from '@salon/domain/wall-clock';
import { Button } from '@salon/ui/components/button';
import { Separator } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { QueryContent } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { FlashList } from '@shopify/flash-list';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { usePayments, usePayoutAccount } from './payment-queries';
import { PaymentRow } from './payment-row';
import { PayoutCard } from './payout-card';

export function PaymentsScreen(): ReactNode {
  const { t } = useLingui();
  const accountQuery = usePayoutAccount();
  const paymentsQuery = usePayments();
  const refreshProps = usePullToRefresh(() => Promise.all([accountQuery.refetch(), paymentsQuery.refetch()]));
  const payments = paymentsQuery.data ?? [];

  function loadNextPage(): void {
    if (paymentsQuery.hasNextPage && !paymentsQuery.isFetching) void paymentsQuery.fetchNextPage();
  }

  return (
    <QueryContent query={accountQuery}>
      {(account) => (
        <FlashList
          {...refreshProps}
          data={payments}
          keyExtractor={(payment) => payment.id}
          renderItem={({ item, index }) => <PaymentListItem payment={item} previousPayment={payments[index - 1]} />}
          onEndReached={loadNextPage}
          // A new payment at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<PayoutCard account={account} />}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={
            <QueryContent query={paymentsQuery}>
              {() => (
                <EmptyState
                  icon={ReceiptEuro}
                  title={t`No payments yet`}
                  message={t`What clients pay online appears here.`}
                />
              )}
            </QueryContent>
          }
          ListFooterComponent={
            paymentsQuery.hasNextPage ? (
              <Button
                variant="plain"
                label={t`Show older payments`}
                isLoading={paymentsQuery.isFetchingNextPage}
                onPress={loadNextPage}
              />
            ) : null
          }
        />
      )}
    </QueryContent>
  );
}

function PaymentListItem({ payment, previousPayment }: { payment: Payment; previousPayment?: Payment }): ReactNode {
  const { formatDateWithYear } = useFormatters();
  const date = getDatePart(payment.paidAt);
  const isFirstOfDate = !previousPayment || getDatePart(previousPayment.paidAt) !== date;

  return (
    <>
      {isFirstOfDate && (
        <Text variant="detail" color="textMuted" isStrong headingLevel={2} style={styles.dateHeading}>
          {formatDateWithYear(date)}
        </Text>
      )}
      <PaymentRow payment={payment} />
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SCREEN_MARGIN },
  dateHeading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
