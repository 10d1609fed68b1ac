import { contract, type RouteKey, type RouteRequest } from '@salon/api/contract';
import { createTestBusiness } from '../support/factories';

type TestBusiness = Awaited<ReturnType<typeof createTestBusiness>>;
type SampleRequest<Key extends RouteKey> = RouteRequest<Key> & { accessToken?: string };

/**
 * A sample creates the records that its route needs in a new `business`, and returns one valid request, by default
 * the owner's. The contract tests vary each field of that request, so it should include the optional fields.
 */
export type RouteSamples = {
  [Key in RouteKey]?: (business: TestBusiness, server) => SampleRequest<Key> | Promise<SampleRequest<Key>>;
};

const sampleGroups = import.meta.glob('./samples/*.ts', { eager: true, import: 'samples' });

export const routeSamples: RouteSamples = Object.assign({}, ...Object.values(sampleGroups));

export function listRouteKeys(isIncluded: (definition) => unknown = () => true) {
  return Object.keys(contract).filter((routeKey) => isIncluded(contract[routeKey]));
}

/** Creates a business and returns a valid request of its owner. */
export async function createSampleRequest(server, routeKey) {
  const business = await createTestBusiness(server);
  return { accessToken: business.session.accessToken, ...(await routeSamples[routeKey](business, server)) };
}
