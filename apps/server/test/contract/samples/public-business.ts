import { createTestAppointment } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'GET /api/public/businesses/:slug': ({ slug }) => ({ params: { slug } }),
  'GET /api/public/slug-redirects/:slug': async ({ api, slug }) => {
    const formerSlug = `${slug}-old`;
    await api.request('PATCH /api/business', { body: { slug: formerSlug } });
    await api.request('PATCH /api/business', { body: { slug } });
    return { params: { slug: formerSlug } };
  },
  'GET /api/public/businesses/:slug/availability': async (business) => {
    const { staffId } = await createTestAppointment(business);
    return {
      params: { slug: business.slug },
      query: { serviceIds: business.service.id, from: '2027-06-07', to: '2027-06-13', staffId },
    };
  },
};
