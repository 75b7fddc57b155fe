import type { ReactNode } from 'react';

export function OnlinePaymentsScreen(): ReactNode {
  return null;
}
