import type { Context } from '../../context';

export function runRequestClosingJob(_context: Context): Promise<void> {
  return Promise.resolve();
}
