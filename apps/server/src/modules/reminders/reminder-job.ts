import type { Context } from '../../context';

export function runReminderJob(_context: Context): Promise<void> {
  return Promise.resolve();
}
