import type { ReactNode } from 'react';

export function NoticeScreen(): ReactNode {
  return null;
}
