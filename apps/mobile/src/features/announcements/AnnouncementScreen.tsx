import type { ReactNode } from 'react';

export function AnnouncementScreen(): ReactNode {
  return null;
}
