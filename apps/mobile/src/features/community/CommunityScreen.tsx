import type { ReactNode } from 'react';

export function CommunityScreen(): ReactNode {
  return null;
}
