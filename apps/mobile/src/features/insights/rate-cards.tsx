import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Insights } from '@salon/api/routes/insights';
import { Card } from '@salon/ui/components/card';
import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ColorName } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RatioBar } from '../../components/ratio-bar';
import { Figure } from './figure';
import { calculateRatio, formatPercentage } from './ratios';

export function RateCards({ insights }: { insights: Insights }): ReactNode {
  const { t } = useLingui();
  const { noShowCount, completedCount, onlineCount, appointmentCount } = insights;
  const keptAmount = useFormatters().formatPrice(insights.keptDepositCents);

  return (
    <Row canWrap gap="md" align="stretch">
      <RateCard label={t`No-shows`} count={noShowCount} totalCount={noShowCount + completedCount} color="danger">
        <Text variant="caption" color="textMuted">{t`${keptAmount} in deposits kept`}</Text>
      </RateCard>
      <RateCard label={t`Booked online`} count={onlineCount} totalCount={appointmentCount} />
    </Row>
  );
}

interface RateCardProps {
  label: string;
  count: number;
  totalCount: number;
  color?: ColorName;
  children?: ReactNode;
}

function RateCard({ label, count, totalCount, color, children }: RateCardProps): ReactNode {
  const { t } = useLingui();
  const detail = t({
    message: plural(totalCount, { one: `${count} of # appointment`, other: `${count} of # appointments` }),
  });
  return (
    <Card gap="sm" style={styles.card}>
      <Figure label={label} value={formatPercentage(count, totalCount)} detail={detail} />
      <RatioBar ratio={calculateRatio(count, totalCount)} color={color} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: 150 } });
