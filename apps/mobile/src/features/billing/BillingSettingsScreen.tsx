import type { ReactNode } from 'react';

export function BillingSettingsScreen(): ReactNode {
  return null;
}
