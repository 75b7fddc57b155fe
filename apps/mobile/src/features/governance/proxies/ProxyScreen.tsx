import {
  endpoints,
  formatInstant,
  formatUnitName,
  joinDetails,
  PROXY_EXPLANATION,
  type OwnProxy,
  type ProxyMeeting,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Avatar, Banner, Card, EmptyState, Row, RowGroup, Section, Text, TitleBlock } from '../../../ui';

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
        <OnlineButton
          label="Name a proxy"
          accessibilityLabel={`Name a proxy for ${unitName}`}
          icon={UserRoundCheck}
          offlineReason="Connect to the internet to name a proxy."
          onPress={() => navigation.navigate('NewProxy', { meetingId, unitId, unitLabel })}
        />
      )}
    </Section>
  );
}

export function ProxyScreen({ navigation, route }: ScreenProps<'Proxy'>): ReactNode {
  const { meetingId } = route.params;
  const { timeZone } = useMembership();
  const query = useEndpointQuery(endpoints.listOwnProxies, {});

  function renderMeeting(meeting: ProxyMeeting | undefined): ReactNode {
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
        <Card>
          <Text>{PROXY_EXPLANATION}</Text>
        </Card>
        {meeting.units.map((unit) => (
          <UnitProxy key={unit.unitId} meetingId={meetingId} unit={unit} />
        ))}
      </>
    );
  }

  return (
    <QueryScreen query={query} subject="your proxy">
      {({ meetings }) => renderMeeting(meetings.find(({ id }) => id === meetingId))}
    </QueryScreen>
  );
}
