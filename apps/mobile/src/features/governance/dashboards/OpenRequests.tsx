import { formatCount, REQUEST_STATUS_LABELS, type OpenRequestCounts } from '@hoa/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { getRequestStatusBadge } from '../../../components/requests/request-appearance';
import { IconTile, Row } from '../../../ui';
import { RowSection } from './RowSection';
import { useBoardTabs } from './use-board-tabs';

export function OpenRequests({ counts }: { counts: OpenRequestCounts }): ReactNode {
  const { openRequests } = useBoardTabs();
  const groups = [
    { status: 'submitted', icon: Inbox, count: counts.submitted },
    { status: 'in_progress', icon: Wrench, count: counts.inProgress },
  ] as const;
  return (
    <RowSection title="Open requests" emptyMessage="Nothing needs fixing.">
      {groups
        .filter(({ count }) => count > 0)
        .map(({ status, icon, count }) => (
          <Row
            key={status}
            title={REQUEST_STATUS_LABELS[status]}
            subtitle={formatCount(count, 'request')}
            leading={<IconTile icon={icon} tone={getRequestStatusBadge({ status }).tone} />}
            onPress={openRequests}
          />
        ))}
    </RowSection>
  );
}
