import { createNotFoundError } from '@salon/api/errors';
import type { Client, ClientPage, ClientQuery } from '@salon/api/routes/clients';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Clients, DB } from '../../database/tables';

// The phone caches every client, so pages are large.
const PAGE_SIZE = 1000;

interface VisitSummary {
  lastVisitAt: Date | null;
  noShowCount: number;
}

type ClientSummaryRow = Selectable<Clients> & VisitSummary;

// As separate subqueries, neither reads the client's older visits.
const visitSummary = sql<VisitSummary>`(
  select
    (
      select start_at
      from appointments
      where client_id = clients.id and business_id = clients.business_id and status = 'completed'
      order by start_at desc
      limit 1
    ) as last_visit_at,
    (select count(*) from appointments where client_id = clients.id and status = 'no_show') as no_show_count
)`;

export async function getClientPage(database: Database, businessId: string, query: ClientQuery): Promise<ClientPage> {
  // Read before the rows, so that a change between the two queries is sent twice instead of never.
  const { version, totalCount } = await database
    .selectFrom('clients')
    .select(({ fn }) => [fn.max<number | null>('version').as('version'), fn.countAll<number>().as('totalCount')])
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  return { ...(await listClients(database, businessId, query)), version: String(version ?? 0), totalCount };
}

/** Returns the clients after `cursor` in order of creation, so an edit between two pages skips and repeats none. */
export async function listClients(
  database: Database,
  businessId: string,
  { cursor = '0', changedAfter = '0' }: ClientQuery,
): Promise<Pick<ClientPage, 'items' | 'nextCursor'>> {
  const rows = await selectClients(database, businessId)
    .where('version', '>', Number(changedAfter))
    .where('sequenceNumber', '>', Number(cursor))
    .orderBy('sequenceNumber')
    .limit(PAGE_SIZE)
    .execute();

  const lastRowOfFullPage = rows[PAGE_SIZE - 1];
  return {
    items: rows.map(toClient),
    nextCursor: lastRowOfFullPage ? String(lastRowOfFullPage.sequenceNumber) : null,
  };
}

export async function getClient(database: Database, businessId: string, clientId: string): Promise<Client> {
  const row = await selectClients(database, businessId)
    .where('id', '=', clientId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Client', clientId));
  return toClient(row);
}

function selectClients(database: Database, businessId: string): SelectQueryBuilder<DB, 'clients', ClientSummaryRow> {
  return database
    .selectFrom('clients')
    .crossJoinLateral(visitSummary.as('visitSummary'))
    .selectAll('clients')
    .select(['lastVisitAt', 'noShowCount'])
    .where('businessId', '=', businessId);
}

function toClient(row: ClientSummaryRow): Client {
  return {
    id: row.id,
    businessId: row.businessId,
    name: row.name,
    phone: row.phone,
    email: row.email,
    notes: row.notes,
    blocked: row.blocked,
    visitCount: row.visitCount,
    stampCount: row.stampCount,
    noShowCount: row.noShowCount,
    lastVisitAt: row.lastVisitAt && toDateTimeString(row.lastVisitAt),
    createdAt: toDateTimeString(row.createdAt),
  };
}
