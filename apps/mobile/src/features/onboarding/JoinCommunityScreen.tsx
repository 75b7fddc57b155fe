import type { ReactNode } from 'react';

export function JoinCommunityScreen(): ReactNode {
  return null;
}
