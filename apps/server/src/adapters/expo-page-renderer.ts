import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PAGE_DATA_HEADER, serializePageData } from '@salon/api/page-data';
import type * as ExpoAdapter from 'expo-server/adapter/bun';
import type { PageRenderer } from '../providers/page-renderer';

// Despite its name, this is Expo's Fetch handler on Node's APIs. The `http` adapter writes to the socket, which would
// bypass Fastify's compression. Only the package's CommonJS build loads in Node.
const { createRequestHandler } = createRequire(import.meta.url)('expo-server/adapter/bun') as typeof ExpoAdapter;

/** Where `npm run build` writes the booking page. */
export const BUILD_DIRECTORY = fileURLToPath(new URL('../../../booking-web/dist', import.meta.url));

export function createExpoPageRenderer(buildDirectory: string): PageRenderer {
  const handleRequest = createRequestHandler({ build: join(buildDirectory, 'server') });

  return {
    assetDirectory: join(buildDirectory, 'client'),
    async renderPage(url, pageData) {
      const headers = { [PAGE_DATA_HEADER]: serializePageData(pageData) };
      const response = await handleRequest(new Request(pageData.homeUrl + url, { headers }));
      if (response.headers.get('content-type') !== 'text/html') {
        throw new Error(`${buildDirectory} has no build of the booking page. Run npm run build.`);
      }
      return Buffer.from(await response.arrayBuffer());
    },
  };
}
