import {
  canManageCommunity,
  endpoints,
  formatDate,
  joinDetails,
  type Board,
  type BoardMember,
  type CalendarDate,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { getEmailUrl } from '../../../components/people/contact-urls';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useServices } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Avatar, Footnote, IconTile, Row, RowGroup, Section, SkeletonRows } from '../../../ui';

function describeTerm({ termEndsOn }: BoardMember, today: CalendarDate): string | null {
  if (termEndsOn === null) {
    return null;
  }
  return `${termEndsOn < today ? 'Term ended' : 'Until'} ${formatDate(termEndsOn, 'medium')}`;
}

function BoardMembers({ members }: { members: BoardMember[] }): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const canManage = canManageCommunity(membership);
  const membersAction = { label: 'Add or remove', onPress: () => navigation.navigate('Members') };
  return (
    <Section title="Who is on it" action={canManage ? membersAction : undefined}>
      <RowGroup>
        {members.map((member) => (
          <Row
            key={member.id}
            title={member.name}
            subtitle={joinDetails([member.office || 'Board member', describeTerm(member, membership.today)])}
            leading={<Avatar name={member.name} />}
            onPress={canManage ? () => navigation.navigate('OfficeEditor', { member }) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function BoardAddresses({ board: { contactEmail, mailingAddress } }: { board: Board }): ReactNode {
  const navigation = useNavigation();
  const { links, dialogs } = useServices();
  const membership = useMembership();
  const canManage = canManageCommunity(membership);

  /** A phone without an e-mail app gets the share sheet, which can copy the address. */
  function writeEmail(address: string): Promise<void> {
    return links.openUrl(getEmailUrl(address)).catch(() => dialogs.shareText(address));
  }

  return (
    <Section title="Write to the board">
      <RowGroup>
        {contactEmail === null ? (
          <Row
            title={canManage ? 'Add a contact e-mail' : 'No e-mail address yet'}
            subtitle={canManage ? 'So neighbors can write to you' : "Your board hasn't added one"}
            leading={<IconTile icon={Mail} tone={canManage ? 'warning' : 'neutral'} />}
            onPress={canManage ? () => navigation.navigate('CommunityEditor') : undefined}
          />
        ) : (
          <ActionRow
            icon={Mail}
            tone="primary"
            title="Send an e-mail"
            subtitle={contactEmail}
            hasChevron
            onPress={() => writeEmail(contactEmail)}
          />
        )}
        {mailingAddress !== '' && (
          <Row
            title="By mail"
            subtitle={mailingAddress}
            leading={<IconTile icon={MapPin} tone="primary" />}
          />
        )}
        {!canManage && membership.unit && (
          <Row
            title="Report a problem"
            subtitle="For something that needs fixing"
            leading={<IconTile icon={Wrench} tone="primary" />}
            onPress={() => navigation.navigate('NewRequest')}
          />
        )}
      </RowGroup>
      {canManage && (
        <Footnote icon={Eye}>
          Owners and tenants see this page. It never shows your own e-mail, phone or home.
        </Footnote>
      )}
    </Section>
  );
}

export function BoardScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getBoard, {});
  return (
    <QueryScreen query={query} subject="your board" skeleton={<SkeletonRows />}>
      {(board) => (
        <>
          <BoardMembers members={board.members} />
          <BoardAddresses board={board} />
        </>
      )}
    </QueryScreen>
  );
}
