import { useLingui } from '@lingui/react/macro';
import type { Insights } from '@salon/api/routes/insights';
import { Card } from '@salon/ui/components/card';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { BarSeries } from './chart-series';
import { DayChart } from './day-chart';
import { Figure } from './figure';
import { calculateRatio, formatPercentage } from './ratios';

const BAR_EDGES: [number, number] = [-0.33, 0.33];

export function OccupancyCard({ insights }: { insights: Insights }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatDuration, formatLongDate } = useFormatters();
  const { days, bookedMinutes, availableMinutes } = insights;

  const bookedTime = formatDuration(Math.round(bookedMinutes));
  const availableTime = formatDuration(Math.round(availableMinutes));
  const capacities = days.map((day) => (day.availableMinutes > 0 ? 1 : 0));
  const ratios = days.map((day) => calculateRatio(day.bookedMinutes, day.availableMinutes));
  const dailyValues = days
    .filter((day) => day.availableMinutes > 0)
    .map((day) => `${formatLongDate(day.date)} ${formatPercentage(day.bookedMinutes, day.availableMinutes)}`)
    .join('; ');

  return (
    <Card gap="md">
      <Figure
        label={t`Occupancy`}
        value={formatPercentage(bookedMinutes, availableMinutes)}
        detail={t`${bookedTime} booked of ${availableTime}`}
      />
      <DayChart
        description={t`Occupancy per day: ${dailyValues}`}
        dates={days.map(({ date }) => date)}
        height={108}
        maxValue={1}
        formatValue={(ratio) => formatPercentage(ratio, 1)}
      >
        {(scale) => (
          <>
            <BarSeries scale={scale} values={capacities} color={colors.surfaceMuted} edges={BAR_EDGES} />
            <BarSeries scale={scale} values={ratios} color={colors.primary} edges={BAR_EDGES} />
          </>
        )}
      </DayChart>
    </Card>
  );
}
