import { endpoints, isBoardMember, type CommunityMember } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { ActionRow } from '../../components/ActionRow';
import { useFeedback } from '../../components/use-feedback';
import { useMembership } from '../../session/contexts';
import { RowGroup, Section } from '../../ui';

export function MemberActions({ member }: { member: CommunityMember }): ReactNode {
  const { id: membershipId, name, role } = member;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const isCurrentUser = useMembership().id === membershipId;
  const updateMember = useEndpointMutation(endpoints.updateMember);
  const removeMember = useEndpointMutation(endpoints.removeMember);

  async function promoteMember(): Promise<void> {
    await updateMember({ membershipId, role: 'board' });
    showSuccess(`${name} is now on the board.`);
  }

  async function demoteMember(): Promise<void> {
    await updateMember({ membershipId, role: 'resident' });
    showSuccess(isCurrentUser ? 'You stepped down from the board.' : `${name} is no longer on the board.`);
  }

  async function removeFromCommunity(): Promise<void> {
    await removeMember({ membershipId });
    showSuccess(`${name} was removed.`);
    navigation.goBack();
  }

  return (
    <Section title="Access">
      <RowGroup>
        {isBoardMember({ role }) ? (
          <ActionRow
            icon={ShieldOff}
            tone="neutral"
            title={isCurrentUser ? 'Step down from the board' : 'Take off the board'}
            confirmation={{
              title: isCurrentUser ? 'Step down from the board?' : `Take ${name} off the board?`,
              message: 'A resident sees only their own home. Another board member can undo this.',
              confirmLabel: isCurrentUser ? 'Step down' : 'Take off the board',
              isDestructive: true,
            }}
            onPress={demoteMember}
          />
        ) : (
          <ActionRow
            icon={ShieldCheck}
            tone="info"
            title="Promote to the board"
            confirmation={{
              title: `Promote ${name} to the board?`,
              message: "They'll be able to see and change every unit's dues, violations and members.",
              confirmLabel: 'Promote',
            }}
            onPress={promoteMember}
          />
        )}
        {!isCurrentUser && (
          <ActionRow
            icon={UserRoundMinus}
            tone="danger"
            title="Remove from the community"
            confirmation={{
              title: `Remove ${name}?`,
              message:
                'Their access, autopay, RSVPs and e-mails end now. They stay on the owner list and still owe any balance.',
              confirmLabel: 'Remove',
              isDestructive: true,
            }}
            onPress={removeFromCommunity}
          />
        )}
      </RowGroup>
    </Section>
  );
}
