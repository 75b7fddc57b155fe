import {
  buildRunoffQuestions,
  endpoints,
  formatUnitName,
  type Election,
  type OwnBallot,
  type Question,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { formatTurnout } from '../../../components/voting/ElectionRow';
import { Button } from '../../../ui';
import { getElectionMeeting } from './election-form';

function CloseButton({ election }: { election: Election }): ReactNode {
  const { showSuccess } = useFeedback();
  const closeElection = useEndpointMutation(endpoints.closeElection);
  const quorumWarning = election.hasQuorum ? '' : 'There is no quorum, so nothing will be decided. ';
  const confirmation = {
    title: `Close “${election.title}”?`,
    message: `${quorumWarning}${formatTurnout(election)}. Enter every paper ballot first: voting can't be reopened.`,
    confirmLabel: 'Close voting',
    isDestructive: true,
  };
  const closeAction = useConfirmedAction(confirmation, async () => {
    await closeElection({ electionId: election.id });
    showSuccess('Voting is closed.');
  });
  return (
    <OnlineButton
      label="Close voting"
      variant={election.hasQuorum ? 'primary' : 'secondary'}
      offlineReason="Connect to the internet to close voting."
      isLoading={closeAction.isRunning}
      onPress={closeAction.run}
    />
  );
}

function OpenButton({ electionId }: { electionId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <OnlineButton
      label="Review and open voting"
      offlineReason="Connect to the internet to open voting."
      onPress={() => navigation.navigate('OpenElection', { electionId })}
    />
  );
}

function CountButton({ election }: { election: Election }): ReactNode {
  const navigation = useNavigation();
  const hasCounted = election.pendingPaperCount?.isOwn === true;
  return (
    <Button
      label={hasCounted ? 'Count again' : 'Count the paper ballots'}
      variant={hasCounted ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('PaperCount', { election })}
    />
  );
}

function RunoffButton({ election, questions }: { election: Election; questions: Question[] }): ReactNode {
  const navigation = useNavigation();
  const meeting = election.meeting?.isPublished ? undefined : getElectionMeeting(election);
  const quorumPercent = meeting ? election.quorumPercent : (election.quorum?.quorumPercent ?? null);
  const template = { ...election, title: `Runoff: ${election.title}`, questions, quorumPercent };
  return (
    <Button
      label="Set up a runoff"
      onPress={() => navigation.navigate('ElectionEditor', { meeting, template })}
    />
  );
}

function VoteButton({ electionId, ballot }: { electionId: string; ballot: OwnBallot }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={`Vote for ${formatUnitName(ballot.unitLabel)}`}
      onPress={() => navigation.navigate('Ballot', { electionId, unitId: ballot.unitId })}
    />
  );
}

/** Returns the member's next step, or null when they have none. */
export function renderElectionFooter(election: Election, canManage: boolean): ReactNode {
  const { id, status, questions, result } = election;
  const pendingBallot = election.ownBallots.find(
    ({ vote, refusalMessage }) => vote === null && refusalMessage === null,
  );
  const runoffQuestions = buildRunoffQuestions(questions, result?.questions ?? []);
  if (canManage && status === 'draft') {
    return <OpenButton electionId={id} />;
  }
  if (canManage && election.canClose) {
    return <CloseButton election={election} />;
  }
  if (canManage && (status === 'counting' || election.pendingPaperCount !== null)) {
    return <CountButton election={election} />;
  }
  if (canManage && runoffQuestions.length > 0) {
    return <RunoffButton election={election} questions={runoffQuestions} />;
  }
  return pendingBallot ? <VoteButton electionId={id} ballot={pendingBallot} /> : null;
}
