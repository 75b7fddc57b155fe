import type { ReactNode } from 'react';

export function ViolationsScreen(): ReactNode {
  return null;
}
