import type { Demo } from './demo';

export function seedMembers(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
