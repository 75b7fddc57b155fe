import { endpoints } from '@hoa/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { ActionRow } from '../../components/ActionRow';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { useMembership } from '../../session/contexts';

export function LeaveCommunityRow(): ReactNode {
  const { dialogs } = useServices();
  const { showSuccess } = useFeedback();
  const { id: membershipId, communityName } = useMembership();
  const removeMember = useEndpointMutation(endpoints.removeMember);

  async function leaveCommunity(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Leave ${communityName}?`,
      message:
        'Your access, autopay, RSVPs and e-mails end. You stay on the owner list and still owe any balance.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember({ membershipId });
      showSuccess(`You left ${communityName}.`);
    }
  }

  return (
    <ActionRow icon={DoorOpen} tone="danger" title={`Leave ${communityName}`} onPress={leaveCommunity} />
  );
}
