import type { MeetingSummary } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui';

export function MeetingStatusBadge({ meeting }: { meeting: MeetingSummary }): ReactNode {
  if (meeting.isWithdrawn) {
    return <Badge label="Withdrawn" tone="warning" />;
  }
  return meeting.status === 'draft' ? <Badge label="Draft" /> : <Badge label="Published" tone="primary" />;
}
