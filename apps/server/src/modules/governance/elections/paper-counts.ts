import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCount,
  isSameText,
  type EndpointRequest,
  type EndpointResponse,
  type PaperCount,
  type Question,
} from '@hoa/contract';
import { isEqual, sum } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import { toJsonb } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { getUser } from '../../people/auth';
import { recordRollEvent } from '../voter-rolls';
import { listChoiceIds } from './ballot-boxes';
import { publishResult } from './closing';
import { listPendingPaperCounts } from './queries';
import { changeElection, type ElectionScope, type StoredElection } from './record';

type PaperCountRequest = EndpointRequest<typeof endpoints.createPaperCount>;

function assertPossibleTotals(question: Question, { ballotCount, totals }: PaperCountRequest): void {
  const { blankCount = 0, choices = [] } = totals.find(({ questionId }) => questionId === question.id) ?? {};
  const voteCounts = choices.map(({ voteCount }) => voteCount);
  const answeredCount = ballotCount - blankCount;
  if (!isEqual(choices.map(({ choiceId }) => choiceId).sort(), listChoiceIds([question]).sort())) {
    throw new ValidationError({ totals: `Enter a total for each choice of “${question.text}”` });
  }
  if (Math.max(...voteCounts) > answeredCount || sum(voteCounts) > answeredCount * question.maxChoiceCount) {
    throw new ValidationError({
      ballotCount: `“${question.text}” has more votes than ${formatCount(ballotCount, 'ballot')} can hold. Count again.`,
    });
  }
}

/** Returns the figures of `paperCount` by the id of their question or choice, so that their order does not matter. */
function getFiguresById({ totals }: PaperCount): Record<string, number> {
  return Object.fromEntries(
    totals.flatMap(({ questionId, blankCount, choices }) => [
      [questionId, blankCount] as const,
      ...choices.map(({ choiceId, voteCount }) => [choiceId, voteCount] as const),
    ]),
  );
}

/** Compares `paperCount` with the latest unconfirmed count of another board member. */
async function matchesPendingCount(
  { transaction, actor, election }: ElectionScope,
  paperCount: PaperCount,
): Promise<boolean> {
  const pendingCounts = await listPendingPaperCounts(transaction, election.id);
  const otherCount = pendingCounts.find(({ createdBy }) => createdBy !== actor.userId);
  return (
    otherCount?.ballotCount === paperCount.ballotCount &&
    isEqual(getFiguresById(otherCount), getFiguresById(paperCount))
  );
}

function assertValidCount(election: StoredElection, input: PaperCountRequest, authorName: string): void {
  if (election.ballotType === 'signed' || election.finalQuorum === null) {
    throw new ConflictError(
      'paper_count_unavailable',
      'Only secret ballots are counted by hand, once voting has closed.',
    );
  }
  if (input.witnessName !== null && isSameText(input.witnessName, authorName)) {
    throw new ValidationError({ witnessName: 'The witness must be someone else.' });
  }
  election.questions.forEach((question) => assertPossibleTotals(question, input));
}

export function createPaperCount(
  context: Context,
  member: Member,
  electionId: string,
  input: PaperCountRequest,
): Promise<EndpointResponse<typeof endpoints.createPaperCount>> {
  const { id = randomUUID(), ballotCount, totals, witnessName } = input;
  const { communityId, userId: createdBy, now: createdAt } = member;
  return changeElection(context, member, electionId, async (scope) => {
    const { transaction, election } = scope;
    if (await isRepeatedCreate(transaction, member, 'paperCounts', input.id)) {
      return transaction
        .selectFrom('paperCounts')
        .select(['id', 'isConfirmed'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    }
    assertValidCount(election, input, (await getUser(transaction, createdBy)).name);
    const isConfirmed = witnessName !== null || (await matchesPendingCount(scope, input));
    const fields = { ballotCount, totals: toJsonb(totals), isConfirmed };
    await transaction
      .insertInto('paperCounts')
      .values({ ...fields, id, communityId, electionId, createdBy, createdAt })
      .execute();
    const witnessNote = witnessName === null ? '' : `, with ${witnessName} as witness`;
    await recordRollEvent(
      scope,
      `Counted ${formatCount(ballotCount, 'paper ballot')}${witnessNote}`,
      election,
    );
    if (isConfirmed) {
      await publishResult(
        scope,
        election.status === 'closed' ? 'The ballots were recounted' : 'The result is in',
      );
    }
    return { id, isConfirmed };
  });
}
