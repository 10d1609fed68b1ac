import { useLingui } from '@lingui/react/macro';
import type { DailyTurnover, Insights, InsightsQuery } from '@salon/api/routes/insights';
import type { LocalDate } from '@salon/domain/local-date';
import { sumBy } from '@salon/domain/sum-by';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { BarSeries, LineSeries } from './chart-series';
import { DayChart } from './day-chart';

const MIN_AXIS_CENTS = 10_000;

interface TurnoverChartProps {
  insights: Insights;
  period: InsightsQuery['period'];
  today: LocalDate;
}

/** Compares a week day by day, and a month as a running total, because two months have different weekdays. */
export function TurnoverChart({ insights: { days, previousDays }, period, today }: TurnoverChartProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatPrice, formatLongDate } = useFormatters();

  const listValues = period === 'week' ? listDailyCents : listCumulativeCents;
  const values = listValues(period === 'week' ? days : days.filter(({ date }) => date <= today));
  const previousValues = listValues(previousDays);
  const dailyValues = days
    .filter(({ turnoverCents }) => turnoverCents > 0)
    .map(({ date, turnoverCents }) => `${formatLongDate(date)} ${formatPrice(turnoverCents)}`)
    .join('; ');

  return (
    <DayChart
      description={t`Turnover per day: ${dailyValues}`}
      dates={(days.length < previousDays.length ? previousDays : days).map(({ date }) => date)}
      height={168}
      maxValue={roundUpAxisCents(Math.max(MIN_AXIS_CENTS, ...values, ...previousValues))}
      formatValue={(cents) => formatPrice(cents).replace(/[.,]00$/, '')}
    >
      {(scale) =>
        period === 'week' ? (
          <>
            <BarSeries scale={scale} values={previousValues} color={colors.outline} edges={[-0.33, -0.17]} />
            <BarSeries scale={scale} values={values} color={colors.primary} edges={[-0.12, 0.33]} />
          </>
        ) : (
          <>
            <LineSeries scale={scale} values={previousValues} color={colors.outline} isReference />
            <LineSeries scale={scale} values={values} color={colors.primary} />
          </>
        )
      }
    </DayChart>
  );
}

function listDailyCents(days: DailyTurnover[]): number[] {
  return days.map(({ turnoverCents }) => turnoverCents);
}

function listCumulativeCents(days: DailyTurnover[]): number[] {
  return days.map((_, dayIndex) => sumBy(days.slice(0, dayIndex + 1), (day) => day.turnoverCents));
}

/** Rounds up to one significant digit, so that the grid lines are at round amounts. */
function roundUpAxisCents(cents: number): number {
  const stepCents = 10 ** Math.floor(Math.log10(cents));
  return Math.ceil(cents / stepCents) * stepCents;
}
