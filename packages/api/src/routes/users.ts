import { LOCALES } from '@salon/domain/locale';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { nameSchema, phoneSchema } from '../schemas/contact';
import { allowBlank } from '../schemas/text';

export const localeSchema = type.enumerated(...LOCALES);

const roleSchema = type("'owner' | 'client'");

export const userSchema = type({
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

const userChangesSchema = type({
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
} satisfies RouteDefinitions;
