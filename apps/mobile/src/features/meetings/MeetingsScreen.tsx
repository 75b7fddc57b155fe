import type { ReactNode } from 'react';

export function MeetingsScreen(): ReactNode {
  return null;
}
