import type { ReactNode } from 'react';

export function UnitScreen(): ReactNode {
  return null;
}
