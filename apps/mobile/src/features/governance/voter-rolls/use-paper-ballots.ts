import {
  endpoints,
  formatDate,
  formatUnitName,
  VOTING_CHANNEL_PHRASES,
  type ElectionSummary,
  type Vote,
  type Voter,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';

type RollElection = Pick<ElectionSummary, 'id' | 'ballotType'>;

export function describeVote({ isByProxy, channel, votedOn }: Vote): string {
  return `Voted ${isByProxy ? 'by proxy' : VOTING_CHANNEL_PHRASES[channel]}, ${formatDate(votedOn, 'short')}`;
}

/** Returns a function that marks a secret ballot as handed in, or opens the form for the choices of a signed one. */
export function usePaperBallotEntry({
  id: electionId,
  ballotType,
}: RollElection): (voter: Voter, isByProxy: boolean) => Promise<void> {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const recordPaperBallot = useEndpointMutation(endpoints.recordPaperBallot);
  return async ({ unitId, unitLabel, votes }, isByProxy) => {
    if (ballotType === 'signed') {
      const isReplacement = votes.some((vote) => vote.electionId === electionId);
      navigation.navigate('PaperBallot', { electionId, unitId, unitLabel, isByProxy, isReplacement });
    } else {
      await recordPaperBallot({ electionId, unitId, isByProxy });
      showSuccess(`${formatUnitName(unitLabel)} is marked as having voted.`);
    }
  };
}
