import type { DeliveryStatus } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../ui';
import { usePolling } from '../screens/use-polling';

const POLL_INTERVAL_MS = 2000;

const BADGES: Record<DeliveryStatus, BadgeProps> = {
  sending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', icon: Check },
  failed: { label: 'Not sent', tone: 'danger' },
};

/** Renders nothing for a message whose delivery is not recorded. */
export function DeliveryBadge({ status }: { status: DeliveryStatus | null | undefined }): ReactNode {
  return status && <Badge {...BADGES[status]} />;
}

/** Mount it while a message is being sent. It refreshes a query, so that the result shows without a gesture. */
export function DeliveryPoller({ onPoll }: { onPoll: () => Promise<void> }): ReactNode {
  usePolling(onPoll, POLL_INTERVAL_MS);
  return null;
}
