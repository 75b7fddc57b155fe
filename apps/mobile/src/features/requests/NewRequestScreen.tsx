import type { ReactNode } from 'react';

export function NewRequestScreen(): ReactNode {
  return null;
}
