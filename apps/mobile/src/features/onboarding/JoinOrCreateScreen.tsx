import type { ReactNode } from 'react';

export function JoinOrCreateScreen(): ReactNode {
  return null;
}
