import { createNotFoundError } from '@salon/api/errors';
import type { Plan } from '@salon/domain/plans';
import type { Database } from '../../database/connection';
import type { BusinessRegistration } from '../../providers/business-registration';

interface ProviderProfile extends Omit<BusinessRegistration, 'idempotencyKey'> {
  payoutAccountId: string | null;
  billingCustomerId: string | null;
  plan: Plan;
}

/** Returns a business's details and ids for the providers. `email` and `locale` are its owner's. */
export function getProviderProfile(database: Database, businessId: string): Promise<ProviderProfile> {
  return database
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'businesses.ownerId')
    .select(['businesses.id as businessId', 'businesses.name', 'payoutAccountId', 'billingCustomerId', 'plan'])
    .select(['users.email', 'users.locale'])
    .where('businesses.id', '=', businessId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Business', businessId));
}
