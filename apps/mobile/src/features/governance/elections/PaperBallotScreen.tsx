import { endpoints, type BallotAnswers } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useCreateId } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { BallotForm } from './BallotForm';

/** The board copies a signed paper ballot. */
export function PaperBallotScreen({ route }: ScreenProps<'PaperBallot'>): ReactNode {
  const { electionId, unitId, unitLabel, isByProxy, isReplacement } = route.params;
  const id = useCreateId();
  const query = useEndpointQuery(endpoints.getElection, { electionId });
  const recordPaperBallot = useEndpointMutation(endpoints.recordPaperBallot);
  const replacementNote = isReplacement ? "This replaces the home's earlier ballot. " : '';

  async function saveBallot(answers: BallotAnswers): Promise<string> {
    await recordPaperBallot({ id, electionId, unitId, isByProxy, answers });
    return 'Paper ballot entered.';
  }

  return (
    <QueryGate query={query} subject="the ballot">
      {(election) => (
        <BallotForm
          election={election}
          unitLabel={unitLabel}
          note={`${replacementNote}Keep the paper. The owners are told, and the result lists who entered it.`}
          reviewLabel="Review this ballot"
          confirmLabel="Enter this ballot"
          onConfirm={saveBallot}
        />
      )}
    </QueryGate>
  );
}
