import type { Context } from '../../context';

export function runPaymentReconciliationJob(_context: Context): Promise<void> {
  return Promise.resolve();
}
