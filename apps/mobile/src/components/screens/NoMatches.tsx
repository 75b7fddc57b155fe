import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui';

export function NoMatches({ search }: { search: string }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={`Nothing matches “${search}”.`}
      message="Check the spelling or try fewer words."
    />
  );
}
