import { getCountsAfterAdjustment } from '@salon/domain/loyalty';
import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getClient } from '../clients/read-clients';
import { redeemReward } from './redeem-reward';
import { updateLoyaltyCounts } from './update-loyalty-counts';

export function registerLoyaltyRoutes(router: Router, { database }: ServerContext): void {
  router.addWriteRoute('POST /api/clients/:id/redeem', {
    execute: (context, { params, body }) => redeemReward(context, params.id, body.id),
    respond: ({ caller, params }) => getClient(database, caller.businessId, params.id),
  });

  router.addWriteRoute('POST /api/clients/:id/adjust-stamps', {
    execute: (context, { params, body }) =>
      updateLoyaltyCounts(context, params.id, (counts) => getCountsAfterAdjustment(counts, body.stampDelta)),
    respond: ({ caller, params }) => getClient(database, caller.businessId, params.id),
  });
}
