import type { ReactNode } from 'react';

export function MyHomeScreen(): ReactNode {
  return null;
}
