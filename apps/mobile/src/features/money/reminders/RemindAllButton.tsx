import { endpoints, formatCount } from '@hoa/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';

export function RemindAllButton({ readyCount }: { readyCount: number }): ReactNode {
  const { showSuccess } = useFeedback();
  const remindAllUnits = useEndpointMutation(endpoints.remindAllUnits);
  const label = `Remind ${formatCount(readyCount, 'unit')}`;
  const confirmation = {
    title: `${label}?`,
    message:
      'Each gets a private reminder of what they owe and how to pay. Those that need paper go to To mail.',
    confirmLabel: 'Send',
  };
  const remindAction = useConfirmedAction(confirmation, async () => {
    const { remindedCount } = await remindAllUnits({});
    showSuccess(
      remindedCount > 0
        ? `Sending ${formatCount(remindedCount, 'reminder')}.`
        : 'Nobody is left to remind today.',
    );
  });
  return (
    <OnlineButton
      label={label}
      icon={BellRing}
      offlineReason="Connect to the internet to send reminders."
      isLoading={remindAction.isRunning}
      onPress={remindAction.run}
    />
  );
}
