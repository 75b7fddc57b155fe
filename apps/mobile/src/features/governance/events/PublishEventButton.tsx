import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';

export function PublishEventButton({ eventId }: { eventId: string }): ReactNode {
  const { showSuccess } = useFeedback();
  const publishEvent = useEndpointMutation(endpoints.publishEvent);
  const { run, isRunning } = useAction(async () => {
    await publishEvent({ eventId });
    showSuccess('Event published.');
  });
  return (
    <OnlineButton
      label="Publish event"
      offlineReason="Connect to the internet to publish."
      isLoading={isRunning}
      onPress={run}
    />
  );
}
