import { endpoints, type Violation } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryGate } from '../../../components/screens/QueryScreen';

interface ViolationGateProps {
  violationId: string;
  children: (violation: Violation) => ReactNode;
}

/** Loads the violation that a form is about. */
export function ViolationGate({ violationId, children }: ViolationGateProps): ReactNode {
  const query = useEndpointQuery(endpoints.getViolation, { violationId });
  return (
    <QueryGate query={query} subject="this violation">
      {children}
    </QueryGate>
  );
}
