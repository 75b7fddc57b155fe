import { formatInstant, formatNames, joinDetails, type ProxyMeeting } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { IconTile, Row } from '../../ui';

/** False when none of the member's homes has a proxy or can name one. */
export function hasProxyChoice({ units }: ProxyMeeting): boolean {
  return units.some(({ holderName, refusalMessage }) => holderName !== null || refusalMessage === null);
}

export function ProxyMeetingRow({ meeting }: { meeting: ProxyMeeting }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const holderNames = [...new Set(meeting.units.flatMap(({ holderName }) => holderName ?? []))];
  return (
    <Row
      title={
        holderNames.length === 0 ? "Can't come? Name a proxy" : `Your proxy: ${formatNames(holderNames)}`
      }
      subtitle={joinDetails([meeting.title, formatInstant(meeting.date, timeZone, 'short')])}
      leading={<IconTile icon={UserRoundCheck} tone="info" />}
      onPress={() => navigation.navigate('Proxy', { meetingId: meeting.id })}
    />
  );
}
