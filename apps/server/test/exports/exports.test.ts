import ICAL from 'ical.js';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { applyAction } from '../support/appointment-actions';
import { createTestAppointment, createTestBusiness, createTestClient, signInUser } from '../support/factories';
import { listClientDetails } from '../support/import-files';
import { cancelBooking, createDepositBusiness, createPaidBooking } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function readExport({ api }, name, query) {
  const { content } = await api.request(`GET /api/exports/${name}`, { query });
  return Papa.parse(content, { delimiter: ';', header: true, skipEmptyLines: true }).data;
}

describe('CSV exports', () => {
  test('writes a byte order mark, semicolons and a phone number that Excel keeps as text', async () => {
    const business = await createTestBusiness(server);
    await business.api.request('PATCH /api/me', { body: { locale: 'nl' } });
    await createTestClient(business, { name: 'Chloë', phone: '+31612345678', email: null });

    expect(await business.api.request('GET /api/exports/clients', {})).toMatchObject({
      filename: 'klanten.csv',
      content:
        '\ufeffNaam;Telefoon;E-mailadres;Notities;Bezoeken;Stempels;No-shows;Laatste bezoek\r\nChloë;06 12345678;;;0;0;0;\r\n',
    });
  });

  test.each(['=1+1', '+1', '-1\nregel 2', '@SUM(A1)'])('keeps %j as text', async (notes) => {
    const business = await createTestBusiness(server);
    await createTestClient(business, { notes });

    expect(await readExport(business, 'clients')).toMatchObject([{ Notes: `'${notes}` }]);
  });

  test.each(['nl', 'en'])('imports a client export in %s back to the same clients', async (locale) => {
    const [source, target] = [await createTestBusiness(server), await createTestBusiness(server)];
    await source.api.request('PATCH /api/me', { body: { locale } });
    await createTestClient(source, { name: '=Chloë "Clo"; de Wit', phone: '+32470123456', notes: '- kleur\n- toner' });
    await createTestClient(source, { name: "'t Hart", phone: '+318001234', notes: "'=1" });
    await createTestClient(source, { name: "'t Hart", phone: null, email: null });
    const { content } = await source.api.request('GET /api/exports/clients', {});

    await target.api.request('POST /api/client-imports', { file: Buffer.from(content), query: {} });

    expect(await listClientDetails(target)).toEqual(await listClientDetails(source));
  });

  test('exports the appointments that start on the Amsterdam dates of the period', async () => {
    const business = await createTestBusiness(server, { service: { priceCents: 1999 } });
    for (const start of ['2027-05-31T23:30', '2027-06-01T00:00', '2027-06-15T00:00', '2027-07-01T00:00']) {
      await createTestAppointment(business, { start });
    }

    expect(await readExport(business, 'appointments', { from: '2027-06-01', to: '2027-06-30' })).toMatchObject([
      { Date: '2027-06-01', Start: '00:00', Service: "Men's cut", Status: 'Confirmed', Price: '19,99' },
      { Date: '2027-06-15' },
    ]);
  });

  test('exports a payment and its refund, each in its own period', async () => {
    const business = await createDepositBusiness(server);
    const booking = await createPaidBooking(business);
    server.clock.setTime('2027-06-02T09:00');
    await cancelBooking(business, booking);
    await runDueJobs(server);
    const owner = await signInUser(server, business.ownerEmail);

    expect(await readExport(owner, 'payments', { from: '2027-06-01', to: '2027-06-01' })).toMatchObject([
      { Type: 'Payment', Client: 'Sanne de Vries', Received: '5,00', Refunded: '0,00' },
    ]);
    expect(await readExport(owner, 'payments', { from: '2027-06-02', to: '2027-06-02' })).toMatchObject([
      { Type: 'Refund', Received: '0,00', Refunded: '5,00' },
    ]);
  });
});

describe('calendar feed', () => {
  async function createFeedUrl(business) {
    const { url } = await business.api.request('POST /api/calendar-feed', {});
    return url;
  }

  async function readFeed(business) {
    const response = await fetch(await createFeedUrl(business));
    return response.text();
  }

  test('lists the appointments that are not cancelled', async () => {
    const business = await createTestBusiness(server, { service: { name: 'Wassen, knippen; föhnen' } });
    const { id: clientId } = await createTestClient(business, { name: 'Chloë van Voorst tot Voorst-van der Heijden' });
    await createTestAppointment(business, { clientId });
    await applyAction(business, 'cancel', await createTestAppointment(business, { start: '2027-06-08T11:00' }));

    const components = ICAL.Component.fromString(await readFeed(business)).getAllSubcomponents('vevent');

    const events = components.map((component) => new ICAL.Event(component));
    expect(events.map(({ startDate, summary }) => `${startDate} ${summary}`)).toEqual([
      '2027-06-08T08:00:00Z Chloë van Voorst tot Voorst-van der Heijden – Wassen, knippen; föhnen',
    ]);
  });

  test('folds a line of more than 75 bytes', async () => {
    const business = await createTestBusiness(server, { service: { name: 'ë'.repeat(40) } });
    await createTestAppointment(business);

    const lines = (await readFeed(business)).split('\r\n');

    expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  test('contains no notes', async () => {
    const business = await createTestBusiness(server);
    const { id: clientId } = await createTestClient(business, { notes: 'Allergie' });
    await createTestAppointment(business, { clientId, notes: 'Allergie' });

    expect(await readFeed(business)).not.toContain('Allergie');
  });

  test.each(['POST', 'DELETE'])('%s revokes the previous URL', async (method) => {
    const business = await createTestBusiness(server);
    const url = await createFeedUrl(business);

    await business.api.request(`${method} /api/calendar-feed`, {});

    expect((await fetch(url)).status).toBe(404);
  });

  test('does not log the token', async () => {
    const url = await createFeedUrl(await createTestBusiness(server));

    await (await fetch(url)).text();

    expect(server.logLines.join()).toContain('/calendar-feeds/:token/');
    expect(server.logLines.join()).not.toContain(url.split('/').at(-2));
  });
});
