import { useLingui } from '@lingui/react/macro';
import type { Insights, InsightsQuery } from '@salon/api/routes/insights';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { Badge } from '@salon/ui/components/badge';
import { Card, Separator } from '@salon/ui/components/card';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors, type ColorName } from '@salon/ui/theme/colors';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../components/use-current-time';
import { Figure } from './figure';
import { formatPercentage } from './ratios';
import { TurnoverChart } from './turnover-chart';

export function TurnoverCard({ insights, period }: { insights: Insights; period: InsightsQuery['period'] }): ReactNode {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const today = toLocalDate(useCurrentTime());
  const previousAmount = formatPrice(insights.previousTurnoverCents);
  const expectedAmount = formatPrice(insights.expectedTurnoverCents);
  const previousLabel = period === 'week' ? t`Week before` : t`Month before`;
  const isInProgress = insights.days.some(({ date }) => date === today);

  return (
    <Card gap="md">
      <Column>
        <Row canWrap gap="sm" style={styles.headline}>
          <Figure label={t`Turnover`} value={formatPrice(insights.turnoverCents)} />
          <ChangeBadge insights={insights} />
        </Row>
        <Text variant="caption" color="textMuted">
          {isInProgress
            ? t`${previousLabel}, up to the same day: ${previousAmount}`
            : `${previousLabel}: ${previousAmount}`}
        </Text>
      </Column>
      <TurnoverChart insights={insights} period={period} today={today} />
      <Row canWrap gap="lg" aria-hidden>
        <LegendItem color="primary" label={period === 'week' ? t`Per day` : t`Running total`} />
        <LegendItem color="outline" label={previousLabel} />
      </Row>
      <Separator />
      <Text variant="caption" color="textMuted">
        {insights.expectedTurnoverCents > 0
          ? t`Another ${expectedAmount} is booked. An appointment counts once you complete it.`
          : t`An appointment counts once you complete it.`}
      </Text>
    </Card>
  );
}

function ChangeBadge({ insights: { turnoverCents, previousTurnoverCents } }: { insights: Insights }): ReactNode {
  const changeCents = turnoverCents - previousTurnoverCents;
  if (previousTurnoverCents === 0 || turnoverCents === 0 || changeCents === 0) return null;

  const percentage = formatPercentage(Math.abs(changeCents), previousTurnoverCents);
  return changeCents > 0 ? (
    <Badge tone="primary" icon={TrendingUp} label={`+${percentage}`} />
  ) : (
    <Badge tone="warning" icon={TrendingDown} label={`−${percentage}`} />
  );
}

function LegendItem({ color, label }: { color: ColorName; label: string }): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { justifyContent: 'space-between' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
