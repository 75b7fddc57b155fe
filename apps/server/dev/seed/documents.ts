import type { Demo } from './demo';

export function seedDocuments(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
