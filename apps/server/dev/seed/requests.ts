import type { Demo } from './demo';

export function seedRequests(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
