import type { ReactNode } from 'react';

export function BulkDuesScreen(): ReactNode {
  return null;
}
