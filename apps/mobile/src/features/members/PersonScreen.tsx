import { endpoints, type Person } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { QueryScreen } from '../../components/screens/QueryScreen';
import type { ScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { Badge, TitleBlock } from '../../ui';
import { ContactRows } from './ContactRows';
import { MemberActions } from './MemberActions';
import { describeAppStatus } from './person-status';
import { SendInvitationsButton } from './SendInvitationsButton';

function PersonTitle({ person }: { person: Person }): ReactNode {
  const { timeZone } = useMembership();
  const status = describeAppStatus(person, timeZone);
  return (
    <TitleBlock
      title={person.name}
      subtitle={person.member?.isFounder ? `Founder · ${status}` : status}
      badge={person.member?.role === 'board' && <Badge label="Board" tone="info" />}
    />
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const query = useEndpointQuery(endpoints.getPerson, route.params);
  return (
    <QueryScreen
      query={query}
      subject="this member"
      renderFooter={({ id, isInvitable, invitedAt }) =>
        isInvitable && (
          <SendInvitationsButton
            label={invitedAt === null ? 'E-mail an invitation' : 'E-mail the invitation again'}
            residentIds={[id]}
          />
        )
      }
    >
      {(person) => (
        <>
          <PersonTitle person={person} />
          <ContactRows person={person} />
          {person.member !== null && <MemberActions member={person.member} />}
        </>
      )}
    </QueryScreen>
  );
}
