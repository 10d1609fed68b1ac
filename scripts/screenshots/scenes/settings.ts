import { DEMO_OWNER, type Scene } from '../scene';

export const scenes: Scene[] = [{ name: 'settings', account: DEMO_OWNER, url: '/settings' }];
