import { endpoints, formatUnitName, type VoterDetail } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import { IconTile, Row, RowGroup, Section } from '../../../ui';
import { describeVote, usePaperBallotEntry } from './use-paper-ballots';

interface VoterBallotSectionProps {
  voter: VoterDetail;
  election: VoterDetail['elections'][number];
}

/** Whether one unit has voted in one election, and what the board can enter for it. */
export function VoterBallotSection({ voter, election }: VoterBallotSectionProps): ReactNode {
  const { id: electionId, isOpen } = election;
  const { showSuccess } = useFeedback();
  const enterPaperBallot = usePaperBallotEntry(election);
  const deletePaperBallot = useEndpointMutation(endpoints.deletePaperBallot);
  const vote = voter.votes.find((candidate) => candidate.electionId === electionId);
  const isSecret = election.ballotType === 'secret';
  const canEnter = isOpen && (vote === undefined || !isSecret);
  const canProxyVote =
    canEnter && voter.allowsProxyBallots && voter.presence === 'proxy' && vote?.isByProxy !== false;
  const subtitle = isSecret ? 'Keep it sealed until the count' : 'Enter its choices';
  return (
    <Section title={election.title}>
      <RowGroup>
        <Row
          title={vote ? describeVote(vote) : 'Has not voted'}
          leading={<IconTile icon={vote ? Check : VoteIcon} tone={vote ? 'primary' : 'neutral'} />}
        />
        {canEnter && (
          <ActionRow
            icon={FileText}
            tone="primary"
            title="Paper ballot from an owner"
            subtitle={subtitle}
            onPress={() => enterPaperBallot(voter, false)}
          />
        )}
        {canProxyVote && (
          <ActionRow
            icon={UserRoundCheck}
            tone="info"
            title="Paper ballot from the proxy"
            subtitle={subtitle}
            onPress={() => enterPaperBallot(voter, true)}
          />
        )}
        {isOpen && vote?.channel === 'paper' && (
          <ActionRow
            icon={Trash}
            tone="danger"
            title="Remove the paper ballot"
            confirmation={{
              title: `Remove the paper ballot of ${formatUnitName(voter.unitLabel)}?`,
              message: 'Its owners are told, and the result lists that you did it.',
              confirmLabel: 'Remove',
              isDestructive: true,
            }}
            onPress={() =>
              deletePaperBallot({ electionId, voteId: vote.id }).then(() =>
                showSuccess('Paper ballot removed.'),
              )
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
