import { endpoints, type Election, type Voter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useToggledIds } from '../../../components/forms/toggled-ids';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { formatTurnout } from '../../../components/voting/ElectionRow';
import { useVoterSearch, VoterList, VoterRow } from '../../../components/voting/VoterList';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsOnline } from '../../../services';
import { Footnote, SkeletonRows, TitleBlock } from '../../../ui';
import { describeVote, usePaperBallotEntry } from './use-paper-ballots';

function ElectionVoters({ election, rollId }: { election: Election; rollId: string }): ReactNode {
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const voterSearch = useVoterSearch(rollId);
  const enterPaperBallot = usePaperBallotEntry(election);
  const [savingUnitIds, toggleSavingUnitId] = useToggledIds();
  const isOnline = useIsOnline();
  const isOpen = election.status === 'open';

  async function markVoter(voter: Voter): Promise<void> {
    toggleSavingUnitId(voter.unitId);
    await enterPaperBallot(voter, false).then(voterSearch.query.refresh, showError);
    toggleSavingUnitId(voter.unitId);
  }

  function renderVoter(voter: Voter): ReactNode {
    const vote = voter.votes.find(({ electionId }) => electionId === election.id);
    const isChecked =
      vote !== undefined || (election.ballotType === 'secret' && savingUnitIds.includes(voter.unitId));
    // Undoing a ballot, and telling an owner's from a proxy's, take more than one tap.
    const toggleMark = (): void =>
      isChecked || voter.presence === 'proxy'
        ? navigation.navigate('Voter', { rollId, unitId: voter.unitId })
        : void markVoter(voter);
    return (
      <VoterRow
        rollId={rollId}
        voter={voter}
        detail={vote ? describeVote(vote) : 'Has not voted'}
        tone={vote ? 'primary' : 'neutral'}
        mark={isOpen && isOnline ? { label: 'has voted', isChecked, onPress: toggleMark } : undefined}
      />
    );
  }

  const header = (
    <>
      <TitleBlock title={election.title} subtitle={formatTurnout(election)} />
      {isOpen && (
        <Footnote>
          {isOnline
            ? 'When a home hands in a paper ballot, tap its circle. None can be entered after closing.'
            : 'Connect to the internet to enter paper ballots.'}
        </Footnote>
      )}
    </>
  );
  return <VoterList voterSearch={voterSearch} header={header} renderVoter={renderVoter} />;
}

export function VotersScreen({ route }: ScreenProps<'Voters'>): ReactNode {
  const { electionId, rollId } = route.params;
  const query = useEndpointQuery(endpoints.getElection, { electionId });
  return (
    <QueryGate query={query} subject="the voter list" skeleton={<SkeletonRows />}>
      {(election) => <ElectionVoters election={election} rollId={rollId} />}
    </QueryGate>
  );
}
