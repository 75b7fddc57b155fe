import type { Demo } from './demo';

export function seedMeetings(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
