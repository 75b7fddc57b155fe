import type { EventStatus } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../ui';

export function EventStatusBadge({ status }: { status: EventStatus }): ReactNode {
  switch (status) {
    case 'scheduled':
      return null;
    case 'draft':
      return <Badge label="Draft" />;
    case 'canceled':
      return <Badge label="Canceled" tone="danger" />;
    case 'ended':
      return <Badge label="Ended" />;
  }
}
