import { FILE_CONTENT_TYPE } from '@salon/api/route-definition';
import type { FastifyInstance } from 'fastify';

export function registerBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many HTTP clients also send this content type without a body, which Fastify's own parser refuses.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.addContentTypeParser(FILE_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
