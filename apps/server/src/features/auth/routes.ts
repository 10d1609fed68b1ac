import type { ServerContext } from '../../context';
import { getCallerIp } from '../../http/caller-ip';
import type { Router } from '../../http/router';
import { createSession } from './create-session';
import { deleteSession } from './delete-session';
import { refreshSession } from './refresh-session';
import { sendSignInCode } from './send-sign-in-code';

export function registerAuthRoutes(router: Router, serverContext: ServerContext): void {
  router.addRoute('POST /api/auth/codes', ({ body, request }) =>
    sendSignInCode(serverContext, body, getCallerIp(request)),
  );
  router.addRoute('POST /api/auth/sessions', ({ body }) => createSession(serverContext, body));
  router.addRoute('POST /api/auth/refresh', ({ body }) => refreshSession(serverContext, body));

  router.addWriteRoute('POST /api/auth/sign-out', {
    execute: (context, { body }) => deleteSession(context, body.refreshToken),
  });
}
