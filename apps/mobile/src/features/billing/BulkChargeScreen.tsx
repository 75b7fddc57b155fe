import type { ReactNode } from 'react';

export function BulkChargeScreen(): ReactNode {
  return null;
}
