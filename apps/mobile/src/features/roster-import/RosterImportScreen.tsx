import type { ReactNode } from 'react';

export function RosterImportScreen(): ReactNode {
  return null;
}
