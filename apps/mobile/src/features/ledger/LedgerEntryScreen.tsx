import type { ReactNode } from 'react';

export function LedgerEntryScreen(): ReactNode {
  return null;
}
