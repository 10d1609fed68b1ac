import { createTestStaffMember } from '../../support/factories';
import { createWaitlistFields, fillDay, joinWaitlist } from '../../support/waitlist-factories';
import type { RouteSamples } from '../route-samples';

const query = { from: '2027-06-07', to: '2027-06-13' };

async function createTokenRequest(business) {
  await fillDay(business);
  const { token } = await joinWaitlist(business);
  return { params: { token } };
}

export const samples: RouteSamples = {
  'POST /api/public/businesses/:slug/waitlist': async (business) => {
    const { id: staffId } = await createTestStaffMember(business);
    await fillDay(business);
    return { params: { slug: business.slug }, body: createWaitlistFields(business, { staffId, locale: 'en' }) };
  },
  'GET /api/public/waitlist/:token': createTokenRequest,
  'DELETE /api/public/waitlist/:token': createTokenRequest,
  'GET /api/waitlist': async (business) => {
    await createTokenRequest(business);
    return { query };
  },
  'DELETE /api/waitlist/:id': async (business) => {
    await createTokenRequest(business);
    const { items } = await business.api.request('GET /api/waitlist', { query });
    return { params: { id: items[0].id } };
  },
};
