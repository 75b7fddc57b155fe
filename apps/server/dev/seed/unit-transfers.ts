import type { Demo } from './demo';

export function seedUnitTransfers(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
