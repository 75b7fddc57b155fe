import type { ReactNode } from 'react';

export function NewAnnouncementScreen(): ReactNode {
  return null;
}
