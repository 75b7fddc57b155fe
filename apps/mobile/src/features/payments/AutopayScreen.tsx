import type { ReactNode } from 'react';

export function AutopayScreen(): ReactNode {
  return null;
}
