import Send from 'lucide-react-native/icons/send';
import { useEffect, type ReactNode } from 'react';
import { Banner } from '../../ui';

const POLL_INTERVAL_MS = 2000;

export function PendingDelivery({ onPoll }: { onPoll: () => Promise<void> }): ReactNode {
  useEffect(() => {
    const timer = setInterval(() => void onPoll(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [onPoll]);
  return (
    <Banner
      tone="info"
      icon={Send}
      title="Sending now"
      message="You can leave this screen while it goes out."
    />
  );
}
