import type { ReactNode } from 'react';

export function LinkUnitScreen(): ReactNode {
  return null;
}
