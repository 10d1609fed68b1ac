import type { ServerContext } from '../../context';
import type { OwnerCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import { getUser } from '../users/get-user';
import type { ExportContext } from './create-csv-file';
import { exportAppointments } from './export-appointments';
import { exportClients } from './export-clients';
import { exportPayments } from './export-payments';

export function registerExportRoutes(router: Router, { database }: ServerContext): void {
  async function loadExportContext({ userId, businessId }: OwnerCaller): Promise<ExportContext> {
    const { locale } = await getUser(database, userId);
    return { database, businessId, locale };
  }

  router.addRoute('GET /api/exports/clients', async ({ caller }) => exportClients(await loadExportContext(caller)));

  router.addRoute('GET /api/exports/appointments', async ({ caller, query }) =>
    exportAppointments(await loadExportContext(caller), query),
  );

  router.addRoute('GET /api/exports/payments', async ({ caller, query }) =>
    exportPayments(await loadExportContext(caller), query),
  );
}
