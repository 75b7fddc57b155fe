import { formatCount, formatInviteCode, type MemberSummary } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup } from '../../../ui';

export function InvitationRows({ summary }: { summary: MemberSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {summary.joinRequestCount > 0 && (
        <Row
          leading={<IconTile icon={Hourglass} tone="warning" />}
          title={`${formatCount(summary.joinRequestCount, 'request')} to join`}
          subtitle="Waiting for your approval"
          onPress={() => navigation.navigate('JoinRequests')}
        />
      )}
      <Row
        leading={<IconTile icon={UserRoundPlus} tone="primary" />}
        title="Invite neighbors"
        subtitle={`Invite code ${formatInviteCode(summary.inviteCode)}`}
        onPress={() => navigation.navigate('Invite')}
      />
    </RowGroup>
  );
}
