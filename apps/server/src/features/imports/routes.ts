import { runBusinessTransaction, type ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getCalendarImportResult, importCalendar } from './calendar/import-calendar';
import { previewCalendarImport } from './calendar/preview-calendar-import';
import { getClientImportResult, importClients, previewClientImport } from './clients/import-clients';
import { ParserPool } from './parser-pool';

export function registerImportRoutes(router: Router, serverContext: ServerContext): void {
  const { database, clock } = serverContext;
  const parserPool = new ParserPool();

  router.addRoute('POST /api/client-imports/preview', async ({ caller, file, query: { rowLimit, ...mapping } }) => {
    const clientFile = await parserPool.parseFile(caller.businessId, 'clients', { file, mapping });
    const preview = await previewClientImport(database, caller.businessId, clientFile);
    return { ...preview, rows: preview.rows.slice(0, rowLimit) };
  });

  router.addWriteRoute('POST /api/client-imports', {
    prepare: ({ caller, file, query }) => parserPool.parseFile(caller.businessId, 'clients', { file, mapping: query }),
    execute: (context, { prepared }) => importClients(context, prepared),
    respond: ({ prepared }, importId) => getClientImportResult(database, importId, prepared),
  });

  router.addRoute('POST /api/calendar-imports/preview', async ({ caller: { businessId }, file, query }) => {
    const calendarFile = await parserPool.parseFile(businessId, 'calendar', { file, now: clock.getCurrentTime() });
    return runBusinessTransaction(serverContext, businessId, (context) =>
      previewCalendarImport(context, calendarFile, query),
    );
  });

  router.addWriteRoute('POST /api/calendar-imports', {
    prepare: ({ caller, file }) =>
      parserPool.parseFile(caller.businessId, 'calendar', { file, now: clock.getCurrentTime() }),
    execute: (context, { prepared, query }) => importCalendar(context, prepared, query),
    respond: ({ prepared }, importId) => getCalendarImportResult(database, importId, prepared),
  });
}
