import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getUser } from './get-user';
import { registerPushToken, removePushToken } from './push-token';
import { updateUser } from './update-user';

export function registerUserRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/me', ({ caller }) => getUser(database, caller.userId));

  router.addWriteRoute('PATCH /api/me', {
    execute: (context, { caller, body }) => updateUser(context, caller.userId, body),
    respond: ({ caller }) => getUser(database, caller.userId),
  });

  router.addWriteRoute('PUT /api/me/push-token', {
    execute: (context, { caller, body }) => registerPushToken(context, caller.sessionId, body.pushToken),
  });

  router.addWriteRoute('DELETE /api/me/push-token', {
    execute: (context, { caller }) => removePushToken(context, caller.sessionId),
  });
}
