import { endpoints, type CommunityMember } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { ActionRow } from '../../components/ActionRow';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { useMembership } from '../../session/contexts';
import { RowGroup, Section } from '../../ui';

export function MemberActions({ member }: { member: CommunityMember }): ReactNode {
  const { id: membershipId, name, role } = member;
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { showSuccess } = useFeedback();
  const isCurrentUser = useMembership().id === membershipId;
  const updateMember = useEndpointMutation(endpoints.updateMember);
  const removeMember = useEndpointMutation(endpoints.removeMember);

  async function confirmPromotion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Promote ${name} to the board?`,
      message: "They'll be able to see and change every unit's dues, violations and members.",
      confirmLabel: 'Promote',
    });
    if (isConfirmed) {
      await updateMember({ membershipId, role: 'board' });
      showSuccess(`${name} is now on the board.`);
    }
  }

  async function confirmDemotion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: isCurrentUser ? 'Step down from the board?' : `Take ${name} off the board?`,
      message: 'A resident sees only their own home. Another board member can undo this.',
      confirmLabel: isCurrentUser ? 'Step down' : 'Take off the board',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateMember({ membershipId, role: 'resident' });
      showSuccess(isCurrentUser ? 'You stepped down from the board.' : `${name} is no longer on the board.`);
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${name}?`,
      message:
        'Their access, autopay, RSVPs and e-mails end now. They stay on the owner list and still owe any balance.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember({ membershipId });
      showSuccess(`${name} was removed.`);
      navigation.goBack();
    }
  }

  return (
    <Section title="Access">
      <RowGroup>
        {role === 'board' ? (
          <ActionRow
            icon={ShieldOff}
            tone="neutral"
            title={isCurrentUser ? 'Step down from the board' : 'Take off the board'}
            onPress={confirmDemotion}
          />
        ) : (
          <ActionRow icon={ShieldCheck} tone="info" title="Promote to the board" onPress={confirmPromotion} />
        )}
        {!isCurrentUser && (
          <ActionRow
            icon={UserRoundMinus}
            tone="danger"
            title="Remove from the community"
            onPress={confirmRemoval}
          />
        )}
      </RowGroup>
    </Section>
  );
}
