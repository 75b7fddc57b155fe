import type { Demo } from './demo';

export function seedViolations(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
