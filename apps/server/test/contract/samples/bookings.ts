import { createBookingFields, createTestAppointment, createTestBooking } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'POST /api/public/businesses/:slug/bookings': async (business) => {
    const { staffId } = await createTestAppointment(business, { start: '2027-06-08T14:00' });
    return {
      params: { slug: business.slug },
      body: createBookingFields(business, { staffId, attendeeName: 'Noor de Vries', locale: 'en' }),
    };
  },
  'GET /api/public/bookings/:managementToken': async (business) => {
    const { managementToken } = await createTestBooking(business);
    return { params: { managementToken } };
  },
};
