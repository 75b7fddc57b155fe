import {
  BALLOT_TYPE_LABELS,
  canManageCommunity,
  describeQuorum,
  describeQuorumOutcome,
  endpoints,
  formatDate,
  formatQuorumHeadline,
  formatUnitName,
  joinDetails,
  VOTING_CHANNEL_PHRASES,
  type Election,
  type OwnBallot,
  type PendingPaperCount,
  type Quorum,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { ELECTION_BADGES, formatTurnout, useClosingText } from '../../../components/voting/ElectionRow';
import { QuestionResults } from '../../../components/voting/QuestionResults';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  Badge,
  Banner,
  Card,
  Footnote,
  HeaderRight,
  IconTile,
  ProgressBar,
  Row,
  RowGroup,
  Text,
  TitleBlock,
} from '../../../ui';
import { renderElectionFooter } from './ElectionFooter';
import { ElectionLinks } from './ElectionLinks';
import { ElectionMenu } from './ElectionMenu';
import { QuestionList } from './QuestionList';

function ElectionTitle({ election }: { election: Election }): ReactNode {
  const closingText = useClosingText(election);
  return (
    <TitleBlock
      title={election.title}
      subtitle={joinDetails([`${BALLOT_TYPE_LABELS[election.ballotType]} ballot`, closingText])}
      badge={<Badge {...ELECTION_BADGES[election.status]} />}
    />
  );
}

function describePendingCount({ authorName, isOwn, hasMismatch }: PendingPaperCount): {
  title: string;
  message: string;
} {
  if (hasMismatch) {
    return { title: "The two counts don't match.", message: 'Count the paper ballots again, together.' };
  }
  return isOwn
    ? {
        title: 'You counted the paper ballots.',
        message: 'Now another board member counts them in their app.',
      }
    : {
        title: `${authorName} counted the paper ballots.`,
        message: 'Count them too. If your totals match, the result is in.',
      };
}

function StatusBanner({ election }: { election: Election }): ReactNode {
  if (election.pendingPaperCount !== null) {
    return <Banner tone="warning" icon={Clock} {...describePendingCount(election.pendingPaperCount)} />;
  }
  switch (election.status) {
    case 'draft':
      return (
        <Footnote icon={Lock}>
          Only the board sees it until voting opens.
          {election.meeting && " Sending the meeting's notice opens it too."}
        </Footnote>
      );
    case 'ended':
      return (
        <Banner
          tone="warning"
          title="Voting ended without a quorum."
          message="The board can adjourn the meeting, which keeps the ballots, or close the vote."
        />
      );
    case 'counting':
      return (
        <Banner
          tone="warning"
          icon={Clock}
          title="The paper ballots are being counted."
          message="Nobody sees a total until two people agree on that count."
        />
      );
    case 'canceled':
      return (
        <Banner
          tone="danger"
          title="The board canceled this vote."
          message={election.cancelReason ?? undefined}
        />
      );
    default:
      return null;
  }
}

function OwnBallotRow({ electionId, ballot }: { electionId: string; ballot: OwnBallot }): ReactNode {
  const { unitId, vote, refusalMessage } = ballot;
  const navigation = useNavigation();
  const unitName = formatUnitName(ballot.unitLabel);
  const canVote = refusalMessage === null;
  return (
    <Row
      title={`${unitName} ${vote ? 'has voted' : 'has not voted'}`}
      subtitle={
        vote
          ? `${formatDate(vote.votedOn, 'short')}, ${VOTING_CHANNEL_PHRASES[vote.channel]}`
          : refusalMessage
      }
      leading={<IconTile icon={vote ? Check : VoteIcon} tone={vote ? 'primary' : 'neutral'} />}
      trailing={canVote && vote ? <Badge label="Change" tone="primary" /> : undefined}
      onPress={canVote ? () => navigation.navigate('Ballot', { electionId, unitId }) : undefined}
    />
  );
}

function describeQuorumStatus({ status, votedCount }: Election, quorum: Quorum): string {
  // A meeting's quorum also counts homes that have not voted.
  const includesNonVoters = quorum.presentCount > votedCount;
  if (status === 'open') {
    const scope = includesNonVoters ? ' at the meeting' : '';
    return `${formatQuorumHeadline(quorum)}${scope}. Nobody sees a total until the result is in.`;
  }
  return includesNonVoters ? describeQuorum(quorum) : describeQuorumOutcome(quorum);
}

function TurnoutCard({ election, quorum }: { election: Election; quorum: Quorum }): ReactNode {
  return (
    <Card>
      <Text variant="heading">{formatTurnout(election)}</Text>
      <ProgressBar fraction={election.votedCount / Math.max(election.eligibleCount, 1)} label="Turnout" />
      <Text variant="caption" color="textMuted">
        {describeQuorumStatus(election, quorum)}
      </Text>
    </Card>
  );
}

function ElectionContent({ election }: { election: Election }): ReactNode {
  const { id, status, quorum, result, ownBallots } = election;
  const canManage = canManageCommunity(useMembership());
  const hasVotes = status !== 'draft' && status !== 'canceled';
  return (
    <>
      {canManage && (
        <HeaderRight>
          <ElectionMenu election={election} />
        </HeaderRight>
      )}
      <ElectionTitle election={election} />
      <StatusBanner election={election} />
      {hasVotes && quorum && <TurnoutCard election={election} quorum={quorum} />}
      {result?.differenceNote && <Banner tone="warning" title={result.differenceNote} />}
      {hasVotes && result === null && ownBallots.length > 0 && (
        <RowGroup>
          {ownBallots.map((ballot) => (
            <OwnBallotRow key={ballot.unitId} electionId={id} ballot={ballot} />
          ))}
        </RowGroup>
      )}
      {result && <QuestionResults questions={result.questions} />}
      {status !== 'canceled' && <ElectionLinks election={election} />}
      {result === null && <QuestionList questions={election.questions} />}
    </>
  );
}

export function ElectionScreen({ route }: ScreenProps<'Election'>): ReactNode {
  const canManage = canManageCommunity(useMembership());
  const query = useEndpointQuery(endpoints.getElection, route.params);
  return (
    <QueryScreen
      query={query}
      subject="this vote"
      renderFooter={(election) => renderElectionFooter(election, canManage)}
    >
      {(election) => <ElectionContent election={election} />}
    </QueryScreen>
  );
}
