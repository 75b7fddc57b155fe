import type { ReactNode } from 'react';

export function AddUnitsScreen(): ReactNode {
  return null;
}
