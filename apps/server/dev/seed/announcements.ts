import type { Demo } from './demo';

export function seedAnnouncements(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
