import type { Service } from '@salon/api/routes/services';
import { suggestSlug } from '@salon/domain/slug';
import type { BusinessWriteContext } from '../../src/context';
import { createClient } from '../../src/features/clients/create-client';
import { createService } from '../../src/features/services/create-service';
import { getService } from '../../src/features/services/list-services';
import { DEMO_CLIENT } from './demo-accounts';
import type { DemoService, DemoUser } from './demo-salon';

const LAST_NAMES = [
  'de Jong',
  'Jansen',
  'van den Berg',
  'Bakker',
  'El Amrani',
  'Visser',
  'Smit',
  'Meijer',
  'de Boer',
  'Yildiz',
  'Mulder',
  'de Groot',
  'Ramdin',
  'Vos',
  'Hendriks',
  'van Leeuwen',
  'Dekker',
  'Brouwer',
  'Bouali',
  'de Wit',
  'Dijkstra',
  "van 't Hof",
  'Kuipers',
];

export interface DemoClient {
  id: string;
  contact: DemoUser;
  service: Service;
  visitIntervalDays: number;
}

/** Creates each service with its regular clients. The demo client account is a regular of the first. */
export async function createDemoServicesAndClients(
  context: BusinessWriteContext,
  demoServices: DemoService[],
): Promise<DemoClient[]> {
  const clients: DemoClient[] = [];
  for (const [serviceIndex, { service: newService, firstNames, notes, visitIntervalDays }] of demoServices.entries()) {
    const service = await getService(
      context.transaction,
      context.business.id,
      await createService(context, newService),
    );
    const contacts = firstNames.map((firstName, index) => createContact(firstName, clients.length + index));
    if (serviceIndex === 0) contacts.push(DEMO_CLIENT);

    for (const [index, contact] of contacts.entries()) {
      const id = await createClient(context, { ...contact, notes: notes[index] });
      clients.push({ id, contact, service, visitIntervalDays });
    }
  }
  return clients;
}

function createContact(firstName: string, clientIndex: number): DemoUser {
  const name = `${firstName} ${LAST_NAMES[clientIndex % LAST_NAMES.length]}`;
  return {
    name,
    email: `${suggestSlug(name).replaceAll('-', '.')}@example.com`,
    phone: `+3161234${1000 + clientIndex * 37}`,
  };
}
