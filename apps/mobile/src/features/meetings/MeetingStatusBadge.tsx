import type { MeetingSummary } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../ui';

export function MeetingStatusBadge({ status }: Pick<MeetingSummary, 'status'>): ReactNode {
  return status === 'draft' ? <Badge label="Draft" /> : <Badge label="Published" tone="primary" />;
}
