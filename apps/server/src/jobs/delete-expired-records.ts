import type { ScheduledJob } from './job';

const EXPIRING_TABLES = [
  'signInCodes',
  'sessions',
  'refreshTokens',
  'idempotencyKeys',
  'rateLimitEvents',
  'pendingPushes',
  'waitlistEntries',
] as const;

export const deleteExpiredRecordsJob: ScheduledJob = {
  name: 'delete-expired-records',
  cronPattern: '0 * * * *',
  async run({ database, clock }) {
    for (const tableName of EXPIRING_TABLES) {
      await database.deleteFrom(tableName).where('expiresAt', '<=', clock.getCurrentTime()).execute();
    }
  },
};
