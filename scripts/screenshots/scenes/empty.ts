import { createSalon } from '../salon-setup';
import type { Scene, SceneContext } from '../scene';

const account = 'empty@example.com';
const OWNER_PATHS = ['clients', 'payments', 'services', 'insights', 'booking-page', 'appointments/new', 'team'];

async function createEmptySalon(context: SceneContext): Promise<string> {
  await createSalon(context, { name: 'Barbier Bas', slug: 'barbier-bas' });
  return '/calendar';
}

async function publishBookingPage({ api }: SceneContext): Promise<string> {
  const { bookingPageUrl } = await api.request('PATCH /api/business', { body: { published: true } });
  return bookingPageUrl;
}

// The first scene creates the salon for the others.
export const scenes: Scene[] = [
  { name: 'empty-calendar', account, url: createEmptySalon },
  ...OWNER_PATHS.map((path) => ({ name: `empty-${path.replace('/', '-')}`, account, url: `/${path}` })),
  { name: 'web-empty-business', account, url: publishBookingPage },
];
