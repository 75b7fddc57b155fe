import type { ReactNode } from 'react';

export function RefundScreen(): ReactNode {
  return null;
}
