import { endpoints, type BillingSettings } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { QueryGate } from '../screens/QueryScreen';
import { AddUnitsPrompt } from '../units/UnitSearchScreen';
import { ScrollScreen } from '../../ui';

/** Renders `children` once the billing settings have loaded and the community has units. */
export function BulkFormGate({
  children,
}: {
  children: (settings: BillingSettings) => ReactNode;
}): ReactNode {
  const query = useEndpointQuery(endpoints.getBillingSettings, {});
  if (query.data?.duesGroups.length === 0) {
    return (
      <ScrollScreen>
        <AddUnitsPrompt />
      </ScrollScreen>
    );
  }
  return (
    <QueryGate query={query} subject="the units">
      {children}
    </QueryGate>
  );
}
