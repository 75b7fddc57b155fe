import type { ComponentProps, ReactNode } from 'react';
import { DashboardSkeleton } from '../../../components/screens/DashboardSkeleton';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { useSignOut } from '../../../outbox/use-sign-out';
import { ScrollScreen, TabHeader, TextButton } from '../../../ui';

/** Shown after sign-in until the user's memberships have loaded for the first time. */
export function AccountLoadingScreen({
  query,
}: Pick<ComponentProps<typeof QueryFallback>, 'query'>): ReactNode {
  const signOut = useSignOut();
  return (
    <ScrollScreen>
      <TabHeader caption="HOA Board" title="Welcome" />
      <QueryFallback query={query} subject="your account" skeleton={<DashboardSkeleton />} />
      {query.status !== 'loading' && (
        <TextButton label="Sign out" variant="body" onPress={() => void signOut()} />
      )}
    </ScrollScreen>
  );
}
