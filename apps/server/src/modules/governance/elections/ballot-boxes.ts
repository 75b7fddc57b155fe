import {
  formatOvervoteMessage,
  MIN_ANONYMOUS_BALLOT_COUNT,
  type BallotAnswers,
  type Question,
} from '@hoa/contract';
import { difference, uniq, uniqBy } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError, ValidationError } from '../../../errors';
import { EQUAL_WEIGHT, selectWeight } from '../voter-rolls';
import type { StoredElection } from './record';

// A ballot is stored as marks: one `1` or `0` for each choice of the election, in the ballot's order.
// Two ballots with the same choices are therefore equal, in whatever order their requests listed them.

export function listChoiceIds(questions: Question[]): string[] {
  return questions.flatMap(({ choices }) => choices.map(({ id }) => id));
}

function assertValidAnswer(question: Question | undefined, choiceIds: string[]): void {
  if (question === undefined || difference(choiceIds, listChoiceIds([question])).length > 0) {
    throw new ValidationError({ answers: "That isn't a choice on this ballot." });
  }
  if (choiceIds.length > question.maxChoiceCount) {
    throw new ValidationError({ answers: formatOvervoteMessage(question) });
  }
  if (uniq(choiceIds).length < choiceIds.length) {
    throw new ValidationError({ answers: 'You can give each choice only one vote.' });
  }
}

/** Returns the marks of `answers`, or throws. No error names a choice. */
export function encodeBallot(questions: Question[], answers: BallotAnswers): string {
  if (uniqBy(answers, ({ questionId }) => questionId).length < answers.length) {
    throw new ValidationError({ answers: 'You can answer each question only once.' });
  }
  for (const { questionId, choiceIds } of answers) {
    assertValidAnswer(
      questions.find(({ id }) => id === questionId),
      choiceIds,
    );
  }
  const chosenIds = new Set(answers.flatMap(({ choiceIds }) => choiceIds));
  return listChoiceIds(questions)
    .map((id) => (chosenIds.has(id) ? '1' : '0'))
    .join('');
}

export function decodeBallot(questions: Question[], marks: string): BallotAnswers {
  const chosenIds = new Set(listChoiceIds(questions).filter((_id, index) => marks[index] === '1'));
  return questions.map((question) => ({
    questionId: question.id,
    choiceIds: listChoiceIds([question]).filter((id) => chosenIds.has(id)),
  }));
}

/** Rewrites the election's one row, sorted. Call it in the transaction that records the unit's vote. */
export async function addSecretBallot(
  transaction: Transaction,
  { id: electionId, communityId }: StoredElection,
  marks: string,
): Promise<void> {
  await transaction
    .insertInto('ballotBoxes')
    .values({ electionId, communityId, ballots: [marks] })
    .onConflict((conflict) =>
      conflict.column('electionId').doUpdateSet({
        ballots: sql`array(select unnest(ballot_boxes.ballots || excluded.ballots) order by 1 desc)`,
      }),
    )
    .execute();
}

interface CountedBallot {
  marks: string;
  /** For `BigInt`. */
  weight: string;
  /** Null for a secret ballot. */
  unitLabel: string | null;
}

/**
 * A condition on an `elections` row: its online or its paper ballots are too few to be anonymous. Neither group is
 * shown then, because the result minus one gives the other.
 */
export const hasSmallBallotGroup = sql<boolean>`exists (
  select from paper_counts join ballot_boxes using (election_id)
  where election_id = elections.id
    and least(ballot_count, cardinality(ballots)) between 1 and ${sql.lit(MIN_ANONYMOUS_BALLOT_COUNT - 1)}
)`;

export async function areBallotsWithheld(database: Database, electionId: string): Promise<boolean> {
  const { isWithheld } = await database
    .selectFrom('elections')
    .select(hasSmallBallotGroup.as('isWithheld'))
    .where('id', '=', electionId)
    .executeTakeFirstOrThrow();
  return isWithheld;
}

export function createNotCountedError(): ConflictError {
  return new ConflictError(
    'election_not_counted',
    'Nobody can see ballots or totals until the result is in.',
  );
}

/** The only read of ballots, apart from the export's. It refuses until the result is final. */
export async function listCountedBallots(
  database: Database,
  election: StoredElection,
): Promise<CountedBallot[]> {
  if (election.status !== 'closed') {
    throw createNotCountedError();
  }
  if (election.ballotType === 'secret') {
    const box = await database
      .selectFrom('ballotBoxes')
      .select('ballots')
      .where('electionId', '=', election.id)
      .executeTakeFirst();
    return (box?.ballots ?? []).map((marks) => ({ marks, weight: String(EQUAL_WEIGHT), unitLabel: null }));
  }
  return database
    .selectFrom('votes')
    .innerJoin('voters', 'voters.id', 'votes.voterId')
    .innerJoin('units', 'units.id', 'voters.unitId')
    .select(['marks', selectWeight(sql.ref('weight')).as('weight'), 'label as unitLabel'])
    .where((builder) => builder.and({ electionId: election.id, isCurrent: true }))
    .$narrowType<{ marks: NotNull }>()
    .orderBy('label')
    .execute();
}
