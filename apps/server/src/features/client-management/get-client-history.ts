import type { ClientHistory } from '@salon/api/routes/clients';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { Database } from '../../database/connection';
import { listAppointments } from '../appointments/read-appointments';
import { getClient } from '../clients/read-clients';

export async function getClientHistory(
  database: Database,
  businessId: string,
  clientId: string,
): Promise<ClientHistory> {
  const client = await getClient(database, businessId, clientId);
  const [appointments, redemptionRows] = await Promise.all([
    listAppointments(database, businessId, (expression) => expression('clientId', '=', client.id)),
    database
      .selectFrom('rewardRedemptions')
      .selectAll()
      .where('clientId', '=', client.id)
      .orderBy('redeemedAt', 'desc')
      .execute(),
  ]);

  return {
    appointments: appointments.reverse(),
    redemptions: redemptionRows.map((row) => ({ ...row, redeemedAt: toDateTimeString(row.redeemedAt) })),
  };
}
