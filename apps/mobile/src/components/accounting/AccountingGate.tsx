import { endpoints, type AccountingSetup } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { hasData } from '../../api/query-state';
import { useMembership } from '../../session/contexts';
import { SkeletonForm } from '../../ui';
import { QueryFallback } from '../screens/QueryFallback';
import { QueryGate } from '../screens/QueryScreen';

interface SetupConsumerProps {
  children: (setup: AccountingSetup) => ReactNode;
}

/** For an accounting form: `children` renders the whole screen once the bank accounts and categories are there. */
export function AccountingGate({ children }: SetupConsumerProps): ReactNode {
  const query = useEndpointQuery(endpoints.getAccountingSetup, {});
  return (
    <QueryGate query={query} subject="your accounts">
      {children}
    </QueryGate>
  );
}

/** For the fields that another form has only in a community with accounting. */
export function AccountingFields({ children }: SetupConsumerProps): ReactNode {
  const { hasAccounting } = useMembership();
  const query = useEndpointQuery(endpoints.getAccountingSetup, hasAccounting ? {} : null);
  if (!hasAccounting) {
    return null;
  }
  if (!hasData(query)) {
    return <QueryFallback query={query} subject="your accounts" skeleton={<SkeletonForm fieldCount={1} />} />;
  }
  return children(query.data);
}
