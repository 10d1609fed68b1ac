import type { Clock } from '../providers/clock';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
