import type { DemoSalon, DemoUser } from './demo-salon';
import { SOLO_SALON } from './solo-salon';
import { TEAM_SALON } from './team-salon';

export const DEMO_SALONS: DemoSalon[] = [SOLO_SALON, TEAM_SALON];

/** A regular of every demo salon, who always books online. */
export const DEMO_CLIENT: DemoUser = { name: 'Sanne de Vries', email: 'klant@example.com', phone: '+31612345678' };
