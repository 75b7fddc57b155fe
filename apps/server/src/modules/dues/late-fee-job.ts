import type { Context } from '../../context';

export function runLateFeeJob(_context: Context): Promise<void> {
  return Promise.resolve();
}
