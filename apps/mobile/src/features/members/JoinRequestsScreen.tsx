import type { ReactNode } from 'react';

export function JoinRequestsScreen(): ReactNode {
  return null;
}
