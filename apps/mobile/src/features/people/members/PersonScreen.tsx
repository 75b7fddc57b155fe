import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { DeliveryPoller, HeldEmailsRow } from '../../../components/details/DeliveryStatus';
import { SendInvitationsButton } from '../../../components/people/SendInvitationsButton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, Footnote } from '../../../ui';
import { ContactRows } from './ContactRows';
import { MemberActions } from './MemberActions';
import { PersonHeader, PersonSkeleton } from './PersonHeader';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const query = useEndpointQuery(endpoints.getPerson, route.params);
  return (
    <QueryScreen
      query={query}
      subject="this member"
      skeleton={<PersonSkeleton />}
      renderFooter={({ id, isInvitable, invitedAt, invitationStatus }) =>
        isInvitable &&
        invitationStatus !== 'held' && (
          <SendInvitationsButton
            label={invitedAt === null ? 'E-mail an invitation' : 'E-mail the invitation again'}
            residentIds={[id]}
          />
        )
      }
    >
      {(person) => (
        <>
          {person.invitationStatus === 'sending' && <DeliveryPoller onPoll={query.refresh} />}
          <PersonHeader person={person} />
          {person.isInvitable && person.invitationStatus === 'failed' && (
            <Banner
              tone="warning"
              title="Check the e-mail address."
              message="Correct it, then invite them again."
            />
          )}
          {person.isInvitable && person.invitationStatus === 'held' && (
            <HeldEmailsRow title="The invitation goes out later" />
          )}
          <ContactRows person={person} />
          {person.member === null ? (
            <Footnote>Once they join the app, you can put them on the board here.</Footnote>
          ) : (
            <MemberActions member={person.member} unit={person.unit} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
