import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const FINGERPRINT = Array(32).fill('A1').join(':');
const HOSTS = ['localhost', 'knip-studio.localhost'];

const server = await startTestServer({ appleTeamId: 'ABCDE12345', androidCertificateFingerprints: [FINGERPRINT] });

test.each(HOSTS)('serves the universal links file on %s', async (host) => {
  const response = await server.app.inject({ url: '/.well-known/apple-app-site-association', headers: { host } });

  expect(response.headers['content-type']).toContain('application/json');
  expect(response.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.nl.kappersagenda.app'], components: expect.arrayContaining([{ '/': '/appointment/*' }]) },
  ]);
});

test.each(HOSTS)('serves the App Links file on %s', async (host) => {
  const response = await server.app.inject({ url: '/.well-known/assetlinks.json', headers: { host } });

  expect(response.json()).toMatchObject([
    { target: { package_name: 'nl.kappersagenda.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
