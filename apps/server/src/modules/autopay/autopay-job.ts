import type { Context } from '../../context';

export function runAutopayJob(_context: Context): Promise<void> {
  return Promise.resolve();
}
