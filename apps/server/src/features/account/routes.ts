import type { ServerContext } from '../../context';
import type { UserCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import { getUser } from '../users/get-user';
import { deleteAccount } from './delete-account';
import { getAccountData } from './get-account-data';
import { listAccountBookings } from './list-account-bookings';
import { listLoyaltyCards } from './list-loyalty-cards';
import { listVisitedBusinesses } from './list-visited-businesses';

/** Registers the operations on what a user has at any business. */
export function registerAccountRoutes(router: Router, serverContext: ServerContext): void {
  async function getVerifiedEmail({ userId }: UserCaller): Promise<string> {
    const { email } = await getUser(serverContext.database, userId);
    return email;
  }

  router.addRoute('GET /api/me/bookings', async ({ caller }) => ({
    items: await listAccountBookings(serverContext, await getVerifiedEmail(caller)),
  }));

  router.addRoute('GET /api/me/loyalty-cards', async ({ caller }) => ({
    items: await listLoyaltyCards(serverContext, await getVerifiedEmail(caller)),
  }));

  router.addRoute('GET /api/me/businesses', async ({ caller }) => ({
    items: await listVisitedBusinesses(serverContext, await getVerifiedEmail(caller)),
  }));

  router.addRoute('GET /api/me/data', ({ caller }) => getAccountData(serverContext, caller.userId));

  router.addWriteRoute('DELETE /api/me', { execute: (context, { caller }) => deleteAccount(context, caller.userId) });
}
