import { endpoints, formatDate } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { DashboardSkeleton } from '../../components/DashboardSkeleton';
import { InviteCard } from '../../components/InviteCard';
import { QueryScreen } from '../../components/screens/QueryScreen';
import { useMembership } from '../../session/contexts';
import { TabHeader } from '../../ui';
import { CollectionChart } from './CollectionChart';
import { CreateMenu } from './CreateMenu';
import { OverdueAccounts } from './OverdueAccounts';

export function BoardDashboardScreen(): ReactNode {
  const { communityName, today } = useMembership();
  const query = useEndpointQuery(endpoints.getBoardDashboard, {});
  const caption = `${communityName} · ${formatDate(query.data?.today ?? today, 'weekday')}`;
  return (
    <QueryScreen
      query={query}
      subject="today's overview"
      header={<TabHeader caption={caption} title="Today" action={<CreateMenu />} />}
      skeleton={<DashboardSkeleton />}
    >
      {(dashboard) => (
        <>
          <InviteCard inviteCode={dashboard.inviteCode} />
          <CollectionChart collections={dashboard.collections} />
          <OverdueAccounts overdue={dashboard.overdue} />
        </>
      )}
    </QueryScreen>
  );
}
