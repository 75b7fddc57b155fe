import { endpoints, type Checkout } from '@hoa/contract';
import { useState } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { hasData, type Query } from '../../../api/query-state';
import { useIsOnline } from '../../../services';

/** While online, hides the response cached by an earlier visit, which holds the charges of the previous payment. */
export function useCheckout(unitId: string): Query<Checkout> {
  const query = useEndpointQuery(endpoints.getCheckout, { unitId });
  const isOnline = useIsOnline();
  const [initialSavedAtMs] = useState(hasData(query) ? query.savedAtMs : null);
  if (isOnline && hasData(query) && query.savedAtMs === initialSavedAtMs) {
    return { status: query.status === 'stale' ? 'error' : 'loading', refresh: query.refresh };
  }
  return query;
}
