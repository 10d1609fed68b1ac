import { LOCALES } from '@salon/domain/locale';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { nameSchema, phoneSchema } from '../schemas/contact';
import { allowBlank } from '../schemas/text';

export const localeSchema = type.enumerated(...LOCALES);

const roleSchema = type("'owner' | 'client'");

/** Off stops both the push and the e-mail. */
const notificationTogglesSchema = type({
  /** For an owner. */
  notifyNewBookings: 'boolean',
  /** For an owner: moves and cancellations. */
  notifyBookingChanges: 'boolean',
  /** For a client. */
  notifyReminders: 'boolean',
});

const pushTokenSchema = type.string.matching(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/).describe('an Expo push token');

export const userSchema = notificationTogglesSchema.merge({
  id: 'string',
  email: 'string',
  /** `null` until the user has chosen. */
  role: roleSchema.or('null'),
  name: 'string',
  phone: 'string | null',
  locale: localeSchema,
  businessId: 'string | null',
  createdAt: 'string',
});

export const userChangesSchema = notificationTogglesSchema.partial().merge({
  'role?': roleSchema,
  'name?': nameSchema,
  'phone?': allowBlank(phoneSchema),
  'locale?': localeSchema,
});

export type User = typeof userSchema.infer;
export type UserChanges = typeof userChangesSchema.infer;

export const userRoutes = {
  'GET /api/me': { access: 'user', response: userSchema },
  'PATCH /api/me': { access: 'user', body: userChangesSchema, response: userSchema },
  /** Sets the push token of the caller's session. Signing out removes it. */
  'PUT /api/me/push-token': { access: 'user', body: type({ pushToken: pushTokenSchema }) },
  'DELETE /api/me/push-token': { access: 'user' },
} satisfies RouteDefinitions;
