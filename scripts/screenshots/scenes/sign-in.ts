import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'sign-in', url: '/sign-in' },
  { name: 'sign-in-code', url: '/sign-in-code?email=sanne@example.com' },
  { name: 'sign-in-role', account: 'no-role@example.com', url: '/choose-role' },
];
