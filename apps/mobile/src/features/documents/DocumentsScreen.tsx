import type { ReactNode } from 'react';

export function DocumentsScreen(): ReactNode {
  return null;
}
