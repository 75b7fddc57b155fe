import type { Demo } from './demo';

export function seedPayments(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
