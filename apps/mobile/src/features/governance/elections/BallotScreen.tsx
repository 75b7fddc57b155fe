import {
  BALLOT_PRIVACY_TEXTS,
  endpoints,
  formatUnitName,
  type BallotAnswers,
  type Election,
  type OwnBallot,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import VoteIcon from 'lucide-react-native/icons/vote';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { FormResultScreen } from '../../../components/forms/FormResultScreen';
import { useCreateId } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, EmptyState, ScrollScreen } from '../../../ui';
import { BallotForm } from './BallotForm';

function CastResult({
  election,
  ballot,
  onNextUnit,
}: {
  election: Election;
  ballot: OwnBallot;
  onNextUnit: (unitId: string) => void;
}): ReactNode {
  const otherBallots = election.ownBallots.filter(
    ({ unitId, vote, refusalMessage }) =>
      unitId !== ballot.unitId && vote === null && refusalMessage === null,
  );
  return (
    <FormResultScreen
      title="Your ballot is in."
      message={`${formatUnitName(ballot.unitLabel)} has voted. We'll tell you when there is a result.`}
    >
      {otherBallots.map(({ unitId, unitLabel }) => (
        <Button
          key={unitId}
          label={`Vote for ${formatUnitName(unitLabel)}`}
          icon={VoteIcon}
          variant="secondary"
          onPress={() => onNextUnit(unitId)}
        />
      ))}
    </FormResultScreen>
  );
}

function UnitBallot({
  election,
  unitId,
  onNextUnit,
}: {
  election: Election;
  unitId: string;
  onNextUnit: (unitId: string) => void;
}): ReactNode {
  const navigation = useNavigation();
  const id = useCreateId();
  const castBallot = useEndpointMutation(endpoints.castBallot);
  const [isCast, setIsCast] = useState(false);
  const ballot = election.ownBallots.find((ownBallot) => ownBallot.unitId === unitId);

  async function submitBallot(answers: BallotAnswers): Promise<null> {
    await castBallot({ id, electionId: election.id, unitId, answers });
    setIsCast(true);
    return null;
  }

  if (ballot !== undefined && isCast) {
    return <CastResult election={election} ballot={ballot} onNextUnit={onNextUnit} />;
  }
  if (ballot?.refusalMessage !== null) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={VoteIcon}
          tone="neutral"
          title={election.title}
          message={ballot?.refusalMessage ?? "This home isn't on the voter list."}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }
  const replacementNote = ballot.vote === null ? '' : "This replaces your home's earlier ballot. ";
  return (
    <BallotForm
      election={election}
      unitLabel={ballot.unitLabel}
      note={replacementNote + BALLOT_PRIVACY_TEXTS[election.ballotType]}
      reviewLabel="Review my ballot"
      confirmLabel="Cast my ballot"
      onConfirm={submitBallot}
    />
  );
}

export function BallotScreen({ navigation, route }: ScreenProps<'Ballot'>): ReactNode {
  const { electionId, unitId } = route.params;
  const query = useEndpointQuery(endpoints.getElection, { electionId });
  const openNextBallot = (nextUnitId: string): void =>
    navigation.replace('Ballot', { electionId, unitId: nextUnitId });
  return (
    <QueryGate query={query} subject="your ballot">
      {(election) => <UnitBallot election={election} unitId={unitId} onNextUnit={openNextBallot} />}
    </QueryGate>
  );
}
