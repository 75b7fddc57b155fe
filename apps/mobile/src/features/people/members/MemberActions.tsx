import {
  describeMemberServices,
  endpoints,
  formatUnitName,
  isBoardMember,
  type CommunityMember,
  type Person,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useMembership } from '../../../session/contexts';
import { RowGroup, Section } from '../../../ui';

interface MemberActionsProps {
  member: CommunityMember;
  unit: Person['unit'];
}

function UnlinkRow({ member, unit }: MemberActionsProps & { unit: NonNullable<Person['unit']> }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const unlinkUnit = useEndpointMutation(endpoints.unlinkUnit);
  const unitName = formatUnitName(unit.label);
  const services = describeMemberServices(useMembership());
  const consequences = [
    `Their ${services} and e-mails for this home end now.`,
    !isBoardMember(member) && "If it's their only home here, they leave the community.",
  ];

  async function unlinkFromUnit(): Promise<void> {
    await unlinkUnit({ membershipId: member.id, unitId: unit.id });
    showSuccess(`${member.name} was unlinked from ${unitName}.`);
    navigation.goBack();
  }

  return (
    <ActionRow
      icon={Unlink}
      tone="neutral"
      title={`Unlink from ${unitName}`}
      subtitle="If they moved out or joined by mistake"
      confirmation={{
        title: `Unlink ${member.name} from ${unitName}?`,
        message: consequences.filter(Boolean).join(' '),
        confirmLabel: 'Unlink',
        isDestructive: true,
      }}
      onPress={unlinkFromUnit}
    />
  );
}

export function MemberActions({ member, unit }: MemberActionsProps): ReactNode {
  const { id: membershipId, name, role } = member;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const isCurrentUser = useMembership().id === membershipId;
  const updateMember = useEndpointMutation(endpoints.updateMember);
  const removeMember = useEndpointMutation(endpoints.removeMember);
  const services = describeMemberServices(useMembership());
  const remainingAccess =
    unit === null
      ? 'A member without a home here still sees the minutes and shared finances, until they leave or are removed.'
      : 'A resident sees only their own home.';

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
              message: `${remainingAccess} The board's records leave ${isCurrentUser ? 'your' : 'their'} phone. Another board member can undo this.`,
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
        {unit !== null && <UnlinkRow member={member} unit={unit} />}
        {!isCurrentUser && (
          <ActionRow
            icon={UserRoundMinus}
            tone="danger"
            title="Remove from the community"
            confirmation={{
              title: `Remove ${name}?`,
              message: `Their ${services}, RSVPs and e-mails end now, and we tell them. An owner still owes any balance.`,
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
