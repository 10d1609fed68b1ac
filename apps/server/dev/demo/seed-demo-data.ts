import { sql } from 'kysely';
import { runTransaction, type ServerContext, type WriteContext } from '../../src/context';
import type { UserRole } from '../../src/database/tables';
import { DEMO_CLIENT, DEMO_SALONS } from './demo-accounts';
import type { DemoUser } from './demo-salon';
import { seedDemoSalon } from './seed-demo-salon';

/** Creates each demo salon whose owner has no account yet, so a restart keeps what was changed. */
export function seedDemoData(serverContext: ServerContext): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    await createUserIfMissing(context, DEMO_CLIENT, 'client');
    for (const salon of DEMO_SALONS) {
      const newOwner = await createUserIfMissing(context, salon.owner, 'owner');
      if (newOwner) await seedDemoSalon(context, newOwner.id, salon);
    }
    await discardEnqueuedJobs(context);
  });
}

/** Removes the jobs that this transaction enqueued, so that months of history send no messages. */
async function discardEnqueuedJobs({ transaction }: WriteContext): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where created_at = transaction_timestamp()
    ))
  `.execute(transaction);
}

function createUserIfMissing(
  { transaction, now }: WriteContext,
  user: DemoUser,
  role: UserRole,
): Promise<{ id: string } | undefined> {
  return transaction
    .insertInto('users')
    .values({ ...user, role, locale: 'nl', createdAt: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
}
