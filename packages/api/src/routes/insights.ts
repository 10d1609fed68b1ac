import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { localDateSchema } from '../schemas/time';

/** Selects the week or month that contains `date`. */
const insightsQuerySchema = type({ period: "'week' | 'month'", date: localDateSchema });

const dailyTurnoverSchema = type({ date: 'string', turnoverCents: 'number' });
const occupancySchema = type({ bookedMinutes: 'number', availableMinutes: 'number' });

/** docs/insights.md defines the figures. */
const insightsSchema = occupancySchema.merge({
  turnoverCents: 'number',
  /** While the period is in progress, this covers equally many days of the previous period. */
  previousTurnoverCents: 'number',
  expectedTurnoverCents: 'number',
  appointmentCount: 'number',
  onlineCount: 'number',
  completedCount: 'number',
  noShowCount: 'number',
  keptDepositCents: 'number',
  days: dailyTurnoverSchema.merge(occupancySchema).array(),
  previousDays: dailyTurnoverSchema.array(),
  topServices: type({ id: 'string', name: 'string', completedCount: 'number', turnoverCents: 'number' }).array(),
});

const overdueClientSchema = type({ id: 'string', name: 'string', lastVisitDate: 'string', intervalDays: 'number' });

export type InsightsQuery = typeof insightsQuerySchema.infer;
export type DailyTurnover = typeof dailyTurnoverSchema.infer;
export type Insights = typeof insightsSchema.infer;
export type OverdueClient = typeof overdueClientSchema.infer;

export const insightsRoutes = {
  'GET /api/insights': { access: 'owner', query: insightsQuerySchema, response: insightsSchema },
  'GET /api/insights/overdue-clients': { access: 'owner', response: type({ items: overdueClientSchema.array() }) },
} satisfies RouteDefinitions;
