import { formatCount, REQUEST_STATUS_LABELS, type BoardDashboard } from '@hoa/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { getRequestStatusBadge } from '../../../components/requests/request-appearance';
import { IconTile, Row } from '../../../ui';
import { RowSection } from './RowSection';
import { useBoardTabs } from './use-board-tabs';

export function OpenRequests({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { openRequestCounts: counts, openApplicationCount } = dashboard;
  const { openRequests, openApplications } = useBoardTabs();
  const groups = [
    { status: 'submitted', icon: Inbox, count: counts.submitted },
    { status: 'in_progress', icon: Wrench, count: counts.inProgress },
  ] as const;
  const requestRows = groups
    .filter(({ count }) => count > 0)
    .map(({ status, icon, count }) => (
      <Row
        key={status}
        title={REQUEST_STATUS_LABELS[status]}
        subtitle={formatCount(count, 'request')}
        leading={<IconTile icon={icon} tone={getRequestStatusBadge({ status }).tone} />}
        onPress={openRequests}
      />
    ));
  const applicationRow = (
    <Row
      key="applications"
      title="Changes to a home"
      subtitle={`${formatCount(openApplicationCount, 'application')} to decide`}
      leading={<IconTile icon={PencilRuler} tone="info" />}
      onPress={openApplications}
    />
  );
  return (
    <RowSection title="Open requests" emptyMessage="Nothing needs fixing.">
      {openApplicationCount > 0 ? [...requestRows, applicationRow] : requestRows}
    </RowSection>
  );
}
