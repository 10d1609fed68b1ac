import { connectPayouts } from '../../support/payment-factories';
import type { RouteSamples } from '../route-samples';

async function createConnectedRequest(business) {
  await connectPayouts(business);
  return {};
}

export const samples: RouteSamples = {
  'GET /api/payout-account': createConnectedRequest,
  'POST /api/payout-account/connect': () => ({}),
  'POST /api/payout-account/refresh': createConnectedRequest,
};
