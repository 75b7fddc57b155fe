import type { ReactNode } from 'react';

export function EventsTabScreen(): ReactNode {
  return null;
}
