import type { ReactNode } from 'react';

export function SellUnitScreen(): ReactNode {
  return null;
}
