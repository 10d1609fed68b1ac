import { createNotFoundError } from '@salon/api/errors';
import type { User } from '@salon/api/routes/users';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { Database } from '../../database/connection';

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await database
    .selectFrom('users')
    .leftJoin('businesses', 'businesses.ownerId', 'users.id')
    .selectAll('users')
    .select('businesses.id as businessId')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));

  return { ...user, createdAt: toDateTimeString(user.createdAt) };
}
