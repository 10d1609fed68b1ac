import { upgradeToPro } from '../../support/payment-factories';
import type { RouteSamples } from '../route-samples';

async function createSubscribedRequest(business) {
  await upgradeToPro(business);
  return {};
}

export const samples: RouteSamples = {
  'GET /api/subscription': createSubscribedRequest,
  'POST /api/subscription/upgrade': () => ({}),
  'POST /api/subscription/manage': createSubscribedRequest,
  'POST /api/subscription/refresh': createSubscribedRequest,
};
