import type { ReactNode } from 'react';

export function RecordPaymentScreen(): ReactNode {
  return null;
}
