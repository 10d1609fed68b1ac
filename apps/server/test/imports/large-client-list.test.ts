import { expect, test } from 'vitest';
import { createTestBusiness } from '../support/factories';
import { createCalendarFile, createEventLines, createTextFile } from '../support/import-files';
import { startTestServer } from '../support/test-server';

// One more than a query reads.
const CLIENT_NAMES = Array.from({ length: 1001 }, (_, index) => `Bram Bos ${index + 1}`);
const clientFile = createTextFile('Naam', ...CLIENT_NAMES);

const server = await startTestServer();

async function createLargeBusiness() {
  const business = await createTestBusiness(server);
  await business.api.request('POST /api/client-imports', { file: clientFile, query: {} });
  return business;
}

test('recognizes each of 1,001 stored clients as a duplicate', async () => {
  const { api } = await createLargeBusiness();

  const { newClientCount } = await api.request('POST /api/client-imports/preview', { file: clientFile, query: {} });

  expect(newClientCount).toBe(0);
});

test("finds the last of 1,001 clients in an event's title", async () => {
  const { api } = await createLargeBusiness();
  const file = createCalendarFile(createEventLines('Bram Bos 1001'));

  const { events } = await api.request('POST /api/calendar-imports/preview', { file, query: {} });

  expect(events).toMatchObject([{ clientName: 'Bram Bos 1001' }]);
});

test('exports each of 1,001 clients once', async () => {
  const { api } = await createLargeBusiness();

  const { content } = await api.request('GET /api/exports/clients', {});

  expect(content.match(/^Bram Bos \d+/gm)).toEqual(CLIENT_NAMES);
});
