import { sql } from 'kysely';
import { runTransaction, type WriteContext } from '../../src/context';
import type { UserRole } from '../../src/database/tables';
import type { DevContext } from '../dev-context';
import { DEMO_CLIENT, DEMO_SALONS } from './demo-accounts';
import type { DemoSalon, DemoUser } from './demo-salon';
import { seedDemoPayments } from './seed-demo-payments';
import { seedDemoSalon } from './seed-demo-salon';

/** Creates each demo salon whose owner has no account yet, so a restart keeps what was changed. */
export async function seedDemoData(context: DevContext): Promise<void> {
  const earlierJobIds = await listJobIds(context);
  const newSalons = await runTransaction(context, createMissingSalons);
  // Payments call the fake providers, which happens outside transactions.
  for (const { business } of newSalons) await seedDemoPayments(context, business.slug);
  if (newSalons.length > 0) await discardMessages(context, earlierJobIds);
}

async function createMissingSalons(context: WriteContext): Promise<DemoSalon[]> {
  const newSalons: DemoSalon[] = [];
  await createUserIfMissing(context, DEMO_CLIENT, 'client');
  for (const salon of DEMO_SALONS) {
    const newOwner = await createUserIfMissing(context, salon.owner, 'owner');
    if (!newOwner) continue;
    await seedDemoSalon(context, newOwner.id, salon);
    newSalons.push(salon);
  }
  return newSalons;
}

async function listJobIds({ database }: DevContext): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`select id from graphile_worker.jobs`.execute(database);
  return rows.map(({ id }) => id);
}

/** Removes the seed's jobs and the reminders that are already due, so that months of history send no messages. */
async function discardMessages({ database, clock }: DevContext, earlierJobIds: number[]): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where id <> all(${earlierJobIds})))
  `.execute(database);
  await database
    .updateTable('appointments')
    .set({ reminderSent: true })
    .where('reminderDueAt', '<=', clock.getCurrentTime())
    .execute();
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
