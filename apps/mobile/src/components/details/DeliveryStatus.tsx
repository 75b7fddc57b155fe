import { formatCount, type DeliveryStatus } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { Badge, IconTile, Row, RowGroup, type BadgeProps } from '../../ui';
import { usePolling } from '../screens/use-polling';

const POLL_INTERVAL_MS = 2000;

const BADGES: Record<DeliveryStatus, BadgeProps> = {
  held: { label: 'On hold', tone: 'warning' },
  sending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', icon: Check },
  failed: { label: 'Not sent', tone: 'danger' },
};

/** Renders nothing for a message whose delivery is not recorded. */
export function DeliveryBadge({ status }: { status: DeliveryStatus | null | undefined }): ReactNode {
  return status && <Badge {...BADGES[status]} />;
}

/** For the board only. It opens the screen that says what releases held e-mails. */
export function HeldEmailsRow({
  title,
  subtitle = 'See when, and how to send sooner',
}: {
  title: string;
  subtitle?: string;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={MailWarning} tone="warning" />}
        onPress={() => navigation.navigate('HeldEmails')}
      />
    </RowGroup>
  );
}

export function formatHeldCount(heldCount: number): string {
  return `${formatCount(heldCount, 'e-mail is', 'e-mails are')} on hold`;
}

/** Mount it while a message is being sent. It refreshes a query, so that the result shows without a gesture. */
export function DeliveryPoller({ onPoll }: { onPoll: () => Promise<void> }): ReactNode {
  usePolling(onPoll, POLL_INTERVAL_MS);
  return null;
}
