import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { setProviderBehavior } from '../support/payment-factories';
import type { Availability } from './fault-proxy';

const FAULT_INTERVAL_MS = 2000;
// A hang outlasts the timeouts of the providers.
const DURATION_MS_BY_AVAILABILITY = { failing: 4000, hanging: 13_000 };

/** Injects each kind of fault in turn. Everything is available again when it resolves. */
export async function injectFaults(cluster, businesses) {
  const { smtp, push, database } = cluster.proxies;
  const paymentProvider = {
    setAvailability: (availability) =>
      Promise.all(businesses.map((business) => setProviderBehavior(cluster.servers[0], business, { availability }))),
  };
  const faults = [
    () => killServerWhileSending(cluster),
    () => interruptServices([paymentProvider], 'failing'),
    () => interruptServices([smtp, push], 'failing'),
    () => interruptServices([paymentProvider], 'hanging'),
    () => terminateConnections(cluster),
    () => interruptServices([smtp, push], 'hanging'),
    () => terminateConnections(cluster),
    () => interruptServices([database], 'failing'),
    () => terminateConnections(cluster),
  ];

  for (const injectFault of faults) {
    await injectFault();
    await setTimeout(FAULT_INTERVAL_MS);
  }
}

async function interruptServices(services, availability: Availability) {
  await Promise.all(services.map((service) => service.setAvailability(availability)));
  await setTimeout(DURATION_MS_BY_AVAILABILITY[availability]);
  await Promise.all(services.map((service) => service.setAvailability('available')));
}

async function killServerWhileSending({ database, proxies, servers }) {
  const sendingWorkers = sql`
    select distinct locked_by from graphile_worker.jobs
    where task_identifier = 'send-email' and locked_at < now() - interval '1 second'
  `;
  proxies.smtp.setAvailability('hanging');
  await vi.waitUntil(async () => (await sendingWorkers.execute(database)).rows.length === servers.length, 30_000);

  await servers[0].kill();
  proxies.smtp.setAvailability('available');
  await servers[0].start();
}

function terminateConnections({ database }) {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()
  `.execute(database);
}
