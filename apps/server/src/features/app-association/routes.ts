import { APP_LINK_PATHS } from '@salon/domain/app-links';
import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../config';

/** Serves, on every host, the files with which iOS and Android verify that the app may open this domain's links. */
export function registerAppAssociationRoutes(app: FastifyInstance, config: ServerConfig): void {
  const { applicationId, appleTeamId, androidCertificateFingerprints } = config;

  if (appleTeamId) {
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components }] },
    }));
  }

  if (androidCertificateFingerprints) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: applicationId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
