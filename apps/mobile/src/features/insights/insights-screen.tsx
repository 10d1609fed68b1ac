import { useLingui } from '@lingui/react/macro';
import type { InsightsQuery } from '@salon/api/routes/insights';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { getPeriodRange } from '@salon/domain/reporting-period';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Column } from '@salon/ui/components/layout';
import { QueryContent } from '@salon/ui/components/query-content';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useDependencies } from '../../dependencies';
import { PeriodStepper } from '../periods/period-stepper';
import { useInsights, useOverdueClients } from './insights-queries';
import { OccupancyCard } from './occupancy-card';
import { OverdueClientsSection } from './overdue-clients-section';
import { RateCards } from './rate-cards';
import { TopServicesSection } from './top-services-section';
import { TurnoverCard } from './turnover-card';

export function InsightsScreen(): ReactNode {
  const { t } = useLingui();
  const { getCurrentTime } = useDependencies();
  const [period, setPeriod] = useState<InsightsQuery['period']>('week');
  const [date, setDate] = useState(() => toLocalDate(getCurrentTime()));
  const insightsQuery = useInsights({ period, date: getPeriodRange(period, date).from });
  const overdueClientsQuery = useOverdueClients();
  const periodOptions = [
    { value: 'week', label: t`Week` },
    { value: 'month', label: t`Month` },
  ] as const;

  return (
    <Screen title={t`Insights`} onRefresh={() => Promise.all([insightsQuery.refetch(), overdueClientsQuery.refetch()])}>
      <Column gap="md">
        <ChoiceGroup label={t`Period`} options={periodOptions} value={period} onChange={setPeriod} />
        <PeriodStepper unit={period} date={date} onChange={setDate} />
      </Column>
      <QueryContent query={insightsQuery}>
        {(insights) => (
          <>
            <Column gap="md">
              <TurnoverCard insights={insights} period={period} />
              <OccupancyCard insights={insights} />
              <RateCards insights={insights} />
            </Column>
            <TopServicesSection services={insights.topServices} />
            <OverdueClientsSection query={overdueClientsQuery} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
