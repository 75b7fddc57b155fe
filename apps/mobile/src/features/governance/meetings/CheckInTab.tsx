import { endpoints, formatDate, getCalendarDate, joinDetails, type Voter } from '@hoa/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { usePolling } from '../../../components/screens/use-polling';
import { useVoterSearch, VoterList, VoterRow } from '../../../components/voting/VoterList';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { EmptyState, ScrollScreen, type Tone } from '../../../ui';
import type { TabProps } from './tabs';
import { useCheckIns } from './use-check-ins';

/** Two people can check owners in at once, each on their own phone. */
const POLLING_INTERVAL_MS = 10_000;

function describePresence(voter: Voter, canCheckIn: boolean): string {
  const [vote] = voter.votes;
  if (voter.isCheckedIn) {
    return 'Here';
  }
  const voteText = vote && `Voted on ${formatDate(vote.votedOn, 'short')}`;
  if (voter.proxy !== null) {
    const isAwaited = canCheckIn && !voter.proxy.isHolderCheckedIn;
    return joinDetails([`Proxy: ${voter.proxy.holderName}${isAwaited ? ', not here yet' : ''}`, voteText]);
  }
  return voteText ?? (canCheckIn ? 'Not here yet' : 'No ballot or proxy');
}

function getVoterTone({ presence }: Voter): Tone {
  if (presence === null) {
    return 'neutral';
  }
  return presence === 'proxy' ? 'info' : 'primary';
}

function CheckInPolling({
  meetingId,
  refreshVoters,
}: {
  meetingId: string;
  refreshVoters: () => Promise<void>;
}): ReactNode {
  usePolling(useEndpointQuery(endpoints.getMeeting, { meetingId }).refresh, POLLING_INTERVAL_MS);
  usePolling(refreshVoters, POLLING_INTERVAL_MS);
  return null;
}

function CheckInList({ meeting, layout, rollId }: TabProps & { rollId: string }): ReactNode {
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const voterSearch = useVoterSearch(rollId);
  const { applyPendingCheckIn, setCheckIn } = useCheckIns(voterSearch);
  const isDraft = meeting.status === 'draft';
  const canCheckIn = isDraft && getCalendarDate(meeting.date, timeZone) <= today;

  function renderVoter(savedVoter: Voter): ReactNode {
    const voter = applyPendingCheckIn(savedVoter);
    const { unitId, isCheckedIn } = voter;
    // With a proxy, one tap cannot say whether the owner or the holder came.
    const toggleMark = (): void =>
      voter.proxy !== null && !isCheckedIn
        ? navigation.navigate('Voter', { rollId, unitId })
        : setCheckIn(unitId, !isCheckedIn);
    const mark = {
      label: 'is here',
      isChecked: isCheckedIn || voter.presence === 'proxy',
      onPress: toggleMark,
    };
    return (
      <VoterRow
        rollId={rollId}
        voter={voter}
        detail={describePresence(voter, canCheckIn)}
        tone={getVoterTone(voter)}
        mark={canCheckIn && isOnline ? mark : undefined}
      />
    );
  }

  const proxyButton = (
    <OnlineButton
      label="Add a paper proxy"
      variant="secondary"
      offlineReason="Connect to the internet to check homes in or add a proxy."
      onPress={() => navigation.navigate('PaperProxy', { meetingId: meeting.id, canCheckIn })}
    />
  );
  return (
    <>
      {canCheckIn && isOnline && isFocused && (
        <CheckInPolling meetingId={meeting.id} refreshVoters={voterSearch.query.refresh} />
      )}
      <VoterList
        voterSearch={voterSearch}
        header={layout.header}
        footer={isDraft && meeting.allowsProxies ? proxyButton : layout.footer}
        renderVoter={renderVoter}
      />
    </>
  );
}

export function CheckInTab({ meeting, layout }: TabProps): ReactNode {
  const navigation = useNavigation();
  if (meeting.rollId !== null) {
    return <CheckInList meeting={meeting} layout={layout} rollId={meeting.rollId} />;
  }
  const openNotice = (): void => navigation.navigate('MeetingNotice', { meetingId: meeting.id });
  return (
    <ScrollScreen footer={layout.footer} refreshControl={layout.refreshControl}>
      {layout.header}
      <EmptyState
        icon={Users}
        title="There is no voter list yet."
        message="It's made when you send the notice or open a vote."
        action={
          meeting.status === 'draft'
            ? { label: 'Send the notice', icon: Send, onPress: openNotice }
            : undefined
        }
      />
    </ScrollScreen>
  );
}
