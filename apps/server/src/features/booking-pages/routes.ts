import { join } from 'node:path';
import fastifyCompress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import {
  loadAppointmentPage,
  loadBusinessPage,
  loadIndexPage,
  loadPickTimePage,
  loadStaticPage,
  loadWaitlistPage,
  type PageLoader,
} from './page-loaders';
import { sendBookingPage } from './send-booking-page';

/** Has an entry for each route in `apps/booking-web/src/app`. */
const LOADER_BY_PATH: Record<string, PageLoader> = {
  '/': loadIndexPage,
  '/time': loadPickTimePage,
  '/confirm': loadBusinessPage,
  '/appointment/:token': loadAppointmentPage,
  '/appointment/:token/move': loadAppointmentPage,
  '/join-waitlist': loadBusinessPage,
  '/waitlist/:token': loadWaitlistPage,
  '/privacy': loadStaticPage,
  '/delete-account': loadStaticPage,
};

export async function registerBookingPages(app: FastifyInstance, context: ServerContext): Promise<void> {
  const { assetDirectory } = context.pageRenderer;
  // In development the server starts before the first build has finished.
  const staticOptions = { decorateReply: false, suppressWarning: true };
  await app.register(fastifyStatic, {
    ...staticOptions,
    root: join(assetDirectory, '_expo/static'),
    prefix: '/_expo/static/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  await app.register(fastifyStatic, {
    ...staticOptions,
    root: join(assetDirectory, 'icons'),
    prefix: '/icons/',
    maxAge: '1d',
  });

  await app.register(async (scope) => {
    await scope.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
    for (const [path, loadPage] of Object.entries(LOADER_BY_PATH)) {
      scope.get(path, (_request, reply) => sendBookingPage(context, reply, loadPage));
    }
    scope.get('/*', ({ url }, reply) => {
      if (url.startsWith('/api/')) return reply.callNotFound();

      const canonicalUrl = removeExtraSlashes(url);
      if (canonicalUrl !== url) return reply.redirect(canonicalUrl, 301);
      return sendBookingPage(context, reply, () => Promise.resolve(null));
    });
  });
}

/** Browsers read a backslash as a slash, and a leading pair as the start of another host. */
function removeExtraSlashes(url: string): string {
  const [path = ''] = url.split('?');
  const segments = path.split(/[/\\]/).filter(Boolean);
  return `/${segments.join('/')}${url.slice(path.length)}`;
}
