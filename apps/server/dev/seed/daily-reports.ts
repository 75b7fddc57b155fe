import type { Demo } from './demo';

export function seedDailyReports(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
