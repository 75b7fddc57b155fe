import { describeMemberServices, endpoints } from '@hoa/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useMembership } from '../../../session/contexts';

export function LeaveCommunityRow(): ReactNode {
  const { showSuccess } = useFeedback();
  const membership = useMembership();
  const { id: membershipId, communityName } = membership;
  const services = describeMemberServices(membership);
  const removeMember = useEndpointMutation(endpoints.removeMember);

  async function leaveCommunity(): Promise<void> {
    await removeMember({ membershipId });
    showSuccess(`You left ${communityName}.`);
  }

  return (
    <ActionRow
      icon={DoorOpen}
      tone="danger"
      title={`Leave ${communityName}`}
      confirmation={{
        title: `Leave ${communityName}?`,
        message: `Your ${services}, RSVPs and e-mails end. An owner still owes any balance.`,
        confirmLabel: 'Leave',
        isDestructive: true,
      }}
      onPress={leaveCommunity}
    />
  );
}
