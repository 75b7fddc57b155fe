import type { Context } from '../../context';

export function runDailyReportJob(_context: Context): Promise<void> {
  return Promise.resolve();
}
