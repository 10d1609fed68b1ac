import { connectPayouts, createPaidBooking } from '../../support/payment-factories';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'GET /api/payments': async (business) => {
    await connectPayouts(business);
    await createPaidBooking(business, { paymentOption: 'full', start: '2027-06-08T10:00' });
    await createPaidBooking(business, { paymentOption: 'full', start: '2027-06-08T11:00' });
    const { items } = await business.api.request('GET /api/payments', { query: {} });
    return { query: { cursor: items[0].id } };
  },
};
