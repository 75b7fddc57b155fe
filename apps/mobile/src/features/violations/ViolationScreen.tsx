import type { ReactNode } from 'react';

export function ViolationScreen(): ReactNode {
  return null;
}
