import type { Demo } from './demo';

export function seedEvents(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
