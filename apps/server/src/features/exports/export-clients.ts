import type { Client } from '@salon/api/routes/clients';
import type { CsvFile } from '@salon/api/routes/exports';
import { formatPhone, hasValidDigitCount } from '@salon/domain/phone';
import { getDatePart } from '@salon/domain/wall-clock';
import type { Database } from '../../database/connection';
import { listClients } from '../clients/read-clients';
import { createCsvFile, type CsvColumn, type ExportContext } from './create-csv-file';

const COLUMNS: CsvColumn<Client>[] = [
  { header: { nl: 'Naam', en: 'Name' }, getValue: ({ name }) => name },
  { header: { nl: 'Telefoon', en: 'Phone' }, getValue: ({ phone }) => phone && formatPhoneCell(phone) },
  { header: { nl: 'E-mailadres', en: 'E-mail address' }, getValue: ({ email }) => email },
  { header: { nl: 'Notities', en: 'Notes' }, getValue: ({ notes }) => notes },
  { header: { nl: 'Bezoeken', en: 'Visits' }, getValue: ({ visitCount }) => visitCount },
  { header: { nl: 'Stempels', en: 'Stamps' }, getValue: ({ stampCount }) => stampCount },
  { header: { nl: 'No-shows', en: 'No-shows' }, getValue: ({ noShowCount }) => noShowCount },
  {
    header: { nl: 'Laatste bezoek', en: 'Last visit' },
    getValue: ({ lastVisitAt }) => lastVisitAt && getDatePart(lastVisitAt),
  },
];

export async function exportClients({ database, businessId, locale }: ExportContext): Promise<CsvFile> {
  return createCsvFile(locale, {
    baseName: { nl: 'klanten', en: 'clients' },
    columns: COLUMNS,
    rowBatches: readClientPages(database, businessId),
  });
}

async function* readClientPages(database: Database, businessId: string): AsyncGenerator<Client[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listClients(database, businessId, { cursor });
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** Excel keeps `06 12345678` as text. A short number such as `0800 1234` imports back only with its country code. */
function formatPhoneCell(phone: string): string {
  const formattedPhone = formatPhone(phone);
  return hasValidDigitCount(formattedPhone) ? formattedPhone : phone;
}
