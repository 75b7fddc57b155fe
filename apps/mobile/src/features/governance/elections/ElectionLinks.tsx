import { canManageCommunity, endpoints, formatCount, formatRecentDate, type Election } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Printer from 'lucide-react-native/icons/printer';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useEndpointPath, useFileCall } from '../../../components/files/use-remote-file';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, type IconGlyph } from '../../../ui';

function LinkRow({
  icon,
  ...rowProps
}: {
  icon: IconGlyph;
  title: string;
  subtitle?: string;
  onPress: () => void;
}): ReactNode {
  return <Row leading={<IconTile icon={icon} tone="primary" />} {...rowProps} />;
}

function ReminderRow({ election }: { election: Election }): ReactNode {
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const remindVoters = useEndpointMutation(endpoints.remindVoters);
  const { remindedOn } = election;
  const homes = formatCount(election.eligibleCount - election.votedCount, 'home');
  if (remindedOn === today) {
    return (
      <Row
        title="Reminded today"
        subtitle="You can remind them again tomorrow"
        leading={<IconTile icon={BellRing} />}
      />
    );
  }
  return (
    <ActionRow
      icon={BellRing}
      tone="primary"
      title={`Remind ${homes}`}
      subtitle={remindedOn === null ? undefined : `Last reminded ${formatRecentDate(remindedOn, today)}`}
      confirmation={{
        title: `Remind ${homes}?`,
        message: 'Owners who have not voted get their ballot link again.',
        confirmLabel: 'Remind',
      }}
      onPress={() =>
        remindVoters({ electionId: election.id }).then(() => showSuccess('The reminders are on their way.'))
      }
    />
  );
}

export function ElectionLinks({ election }: { election: Election }): ReactNode {
  const { id: electionId, title, status, rollId, meetingId, meeting } = election;
  const navigation = useNavigation();
  const canManage = canManageCommunity(useMembership());
  const shareFile = useFileCall('shareFile');
  const ballotUrl = useEndpointPath(endpoints.downloadBallotForm, { electionId });
  const resultUrl = useEndpointPath(endpoints.downloadElectionResult, { electionId });
  const isClosed = status === 'closed';
  return (
    <RowGroup>
      {canManage && rollId !== null && (
        <LinkRow
          icon={Users}
          title="Voter list"
          subtitle="Who has voted, and paper ballots"
          onPress={() => navigation.navigate('Voters', { electionId, rollId })}
        />
      )}
      {canManage && status === 'open' && election.votedCount < election.eligibleCount && (
        <ReminderRow election={election} />
      )}
      {(status === 'draft' || status === 'open') && (
        <ActionRow
          icon={Printer}
          tone="primary"
          title="Print a paper ballot"
          onPress={() => shareFile({ url: ballotUrl, title: `Ballot for ${title}`, extension: 'pdf' })}
        />
      )}
      {isClosed && (
        <ActionRow
          icon={FileText}
          tone="primary"
          title="Save or print the result"
          onPress={() => shareFile({ url: resultUrl, title: `Result of ${title}`, extension: 'pdf' })}
        />
      )}
      {(isClosed || (canManage && rollId !== null)) && (
        <LinkRow
          icon={ScrollText}
          title="Paper entries and corrections"
          onPress={() => navigation.navigate('ElectionRecords', { electionId })}
        />
      )}
      {canManage && isClosed && (
        <LinkRow
          icon={ListChecks}
          title="Recount"
          subtitle="Go through the ballots"
          onPress={() => navigation.navigate('Recount', { electionId, ballotType: election.ballotType })}
        />
      )}
      {canManage && meeting !== null && meetingId !== null && (
        <LinkRow
          icon={NotebookPen}
          title={meeting.title}
          subtitle="The result goes in its minutes"
          onPress={() => navigation.navigate('Meeting', { meetingId }, { pop: true })}
        />
      )}
    </RowGroup>
  );
}
