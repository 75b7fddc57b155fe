import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { usePolling } from '../../components/use-polling';
import { Banner } from '../../ui';

const POLL_INTERVAL_MS = 2000;

export function PendingDelivery({ onPoll }: { onPoll: () => Promise<void> }): ReactNode {
  usePolling(onPoll, POLL_INTERVAL_MS);
  return (
    <Banner
      tone="info"
      icon={Send}
      title="Sending now"
      message="You can leave this screen while it goes out."
    />
  );
}
