import { createTestStaffMember } from '../../support/factories';
import { createCalendarFile, createEventLines, createTextFile } from '../../support/import-files';
import type { RouteSamples } from '../route-samples';

const clientFile = createTextFile('Wie;Nummer', 'Sanne de Vries;0612345678');
const mapping = { fullName: '0', phone: '1', notes: '' };

async function createCalendarRequest(business) {
  const { id: staffId } = await createTestStaffMember(business);
  return {
    file: createCalendarFile(createEventLines('Sanne'), createEventLines('Noor'), createEventLines('Bram')),
    query: { appointment: '1', timeBlock: '2', skipped: '3', staffId },
  };
}

export const samples: RouteSamples = {
  'POST /api/client-imports/preview': () => ({ file: clientFile, query: { ...mapping, rowLimit: '5' } }),
  'POST /api/client-imports': () => ({ file: clientFile, query: mapping }),
  'POST /api/calendar-imports/preview': createCalendarRequest,
  'POST /api/calendar-imports': createCalendarRequest,
};
