import {
  endpoints,
  formatInstant,
  formatUnitName,
  joinDetails,
  type OwnProxy,
  type ProxyMeeting,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { IconRows } from '../../../components/rows/IconRows';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Avatar, Banner, EmptyState, IconTile, Row, RowGroup, Section, TitleBlock } from '../../../ui';

const EXPLANATION_ROWS = [
  { icon: VoteIcon, title: 'Someone votes for you', subtitle: 'For your home, at this meeting only' },
  { icon: Users, title: 'Your home counts as present', subtitle: 'Once they check in' },
  { icon: DoorOpen, title: 'You can still come', subtitle: 'That ends the proxy' },
];

/** Offers the first of the member's homes that can name a proxy. Returns null when none can. */
function renderFooter(meeting: ProxyMeeting | undefined): ReactNode {
  const unit = meeting?.units.find(
    ({ holderName, refusalMessage }) => holderName === null && refusalMessage === null,
  );
  return meeting && unit ? <NewProxyButton meetingId={meeting.id} unit={unit} /> : null;
}

function NewProxyButton({
  meetingId,
  unit: { unitId, unitLabel },
}: {
  meetingId: string;
  unit: OwnProxy;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <OnlineButton
      label={`Name a proxy for ${formatUnitName(unitLabel)}`}
      offlineReason="Connect to the internet to name a proxy."
      onPress={() => navigation.navigate('NewProxy', { meetingId, unitId, unitLabel })}
    />
  );
}

function UnitProxy({ meetingId, unit }: { meetingId: string; unit: OwnProxy }): ReactNode {
  const { unitId, unitLabel, holderName, refusalMessage } = unit;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const revokeProxy = useEndpointMutation(endpoints.revokeProxy);
  const unitName = formatUnitName(unitLabel);
  const confirmation = {
    title: 'Revoke this proxy?',
    message: `${holderName} will no longer stand in for ${unitName}.`,
    confirmLabel: 'Revoke',
    isDestructive: true,
  };
  return (
    <Section title={unitName}>
      {holderName !== null && (
        <RowGroup>
          <Row
            title={holderName}
            subtitle="Stands in for your home"
            leading={<Avatar name={holderName} tone="info" />}
          />
          {refusalMessage === null && (
            <ActionRow
              icon={UserRoundX}
              tone="danger"
              title="Revoke this proxy"
              confirmation={confirmation}
              onPress={() => revokeProxy({ meetingId, unitId }).then(() => showSuccess('Proxy revoked.'))}
            />
          )}
        </RowGroup>
      )}
      {refusalMessage !== null && <Banner tone="neutral" icon={Lock} title={refusalMessage} />}
      {holderName === null && refusalMessage === null && (
        <RowGroup>
          <Row
            title="No proxy yet"
            leading={<IconTile icon={UserRoundCheck} />}
            onPress={() => navigation.navigate('NewProxy', { meetingId, unitId, unitLabel })}
          />
        </RowGroup>
      )}
    </Section>
  );
}

export function ProxyScreen({ navigation, route }: ScreenProps<'Proxy'>): ReactNode {
  const { meetingId } = route.params;
  const { timeZone } = useMembership();
  const query = useEndpointQuery(endpoints.listOwnProxies, {});

  const meeting = query.data?.meetings.find(({ id }) => id === meetingId);

  function renderMeeting(): ReactNode {
    if (meeting === undefined) {
      return (
        <EmptyState
          icon={UserRoundCheck}
          tone="neutral"
          title="This meeting takes no proxies now."
          message="Events shows when it is, or that it was canceled."
          action={{ label: 'See events', onPress: () => navigation.navigate('Events') }}
        />
      );
    }
    return (
      <>
        <TitleBlock
          title={meeting.title}
          subtitle={joinDetails([formatInstant(meeting.date, timeZone, 'dateTime'), meeting.location])}
        />
        {meeting.units.map((unit) => (
          <UnitProxy key={unit.unitId} meetingId={meetingId} unit={unit} />
        ))}
        <Section title="How a proxy works">
          <IconRows rows={EXPLANATION_ROWS} />
        </Section>
      </>
    );
  }

  return (
    <QueryScreen query={query} subject="your proxy" renderFooter={() => renderFooter(meeting)}>
      {renderMeeting}
    </QueryScreen>
  );
}
