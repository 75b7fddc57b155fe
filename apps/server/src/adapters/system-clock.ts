import type { Clock } from '../interfaces/clock';

export const systemClock: Clock = {
  getNow: () => new Date().toISOString(),
};
