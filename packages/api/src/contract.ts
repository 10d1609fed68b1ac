import { accountRoutes } from './routes/account';
import { appointmentSeriesRoutes } from './routes/appointment-series';
import { appointmentRoutes } from './routes/appointments';
import { authRoutes } from './routes/auth';
import { billingRoutes } from './routes/billing';
import { bookingRoutes } from './routes/bookings';
import { businessRoutes } from './routes/business';
import { calendarRoutes } from './routes/calendar';
import { clientRoutes } from './routes/clients';
import { dateHoursRoutes } from './routes/date-hours';
import { exportRoutes } from './routes/exports';
import { healthRoutes } from './routes/health';
import { importRoutes } from './routes/imports';
import { insightsRoutes } from './routes/insights';
import { paymentRoutes } from './routes/payments';
import { payoutRoutes } from './routes/payouts';
import { publicBusinessRoutes } from './routes/public-business';
import { serviceRoutes } from './routes/services';
import { staffRoutes } from './routes/staff';
import { userRoutes } from './routes/users';
import { waitlistRoutes } from './routes/waitlist';

export const contract = {
  ...accountRoutes,
  ...appointmentRoutes,
  ...appointmentSeriesRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...calendarRoutes,
  ...clientRoutes,
  ...dateHoursRoutes,
  ...exportRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...insightsRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...publicBusinessRoutes,
  ...serviceRoutes,
  ...staffRoutes,
  ...userRoutes,
  ...waitlistRoutes,
};

export type Contract = typeof contract;
export type RouteKey = keyof Contract;

type RequestPart<Key extends RouteKey> = keyof Contract[Key] & ('params' | 'query' | 'body' | 'file');
type InputOf<Schema> = Schema extends { inferIn: infer Input } ? Input : never;
type OutputOf<Schema> = Schema extends { infer: infer Output } ? Output : never;

/** A request as the client sends it. */
export type RouteRequest<Key extends RouteKey> = { [Part in RequestPart<Key>]: InputOf<Contract[Key][Part]> };

/** A request after validation, as its handler receives it. */
export type ParsedRouteRequest<Key extends RouteKey> = { [Part in RequestPart<Key>]: OutputOf<Contract[Key][Part]> };

export type RouteResponse<Key extends RouteKey> = Contract[Key] extends { response: infer Schema }
  ? OutputOf<Schema>
  : unknown;
