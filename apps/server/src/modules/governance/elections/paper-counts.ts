import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCount,
  isSameText,
  PREVIEW_OUTDATED_CODE,
  type EndpointRequest,
  type PaperCount,
  type Question,
} from '@hoa/contract';
import { isEqual, sum } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { toJsonb } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { getUser, selectAuthorName } from '../../people/auth';
import { recordRollEvent } from '../voter-rolls';
import { listChoiceIds } from './ballot-boxes';
import { publishResult } from './closing';
import { changeElection, getStoredElection, type ElectionScope } from './record';

type PaperCountRequest = EndpointRequest<typeof endpoints.createPaperCount>;

export async function findLatestPaperCount(
  database: Database,
  member: Member,
  electionId: string,
): Promise<PaperCount | null> {
  const election = await getStoredElection(database, member, electionId);
  const paperCount = await database
    .selectFrom('paperCounts')
    .select(['id', 'ballotCount', 'totals', 'isConfirmed', 'createdBy'])
    .select(selectAuthorName('paperCounts.createdBy').as('authorName'))
    .where('electionId', '=', election.id)
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirst();
  return paperCount === undefined ? null : { ...paperCount, isOwn: paperCount.createdBy === member.userId };
}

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

async function markConfirmed(scope: ElectionScope, paperCountId: string): Promise<void> {
  await scope.transaction
    .updateTable('paperCounts')
    .set({ isConfirmed: true })
    .where('id', '=', paperCountId)
    .execute();
  await publishResult(
    scope,
    scope.election.status === 'closed' ? 'The ballots were recounted' : 'The result is in',
  );
}

export async function createPaperCount(
  context: Context,
  member: Member,
  electionId: string,
  input: PaperCountRequest,
): Promise<{ id: string }> {
  const { id = randomUUID(), ballotCount, totals, witnessName } = input;
  const { communityId, userId: createdBy, now: createdAt } = member;
  await changeElection(context, member, electionId, async (scope) => {
    const { transaction, election } = scope;
    if (await isRepeatedCreate(transaction, member, 'paperCounts', input.id)) {
      return;
    }
    if (election.ballotType === 'signed' || election.finalQuorum === null) {
      throw new ConflictError(
        'paper_count_unavailable',
        'Only secret ballots are counted by hand, once voting has closed.',
      );
    }
    if (witnessName !== null && isSameText(witnessName, (await getUser(transaction, createdBy)).name)) {
      throw new ValidationError({ witnessName: 'The witness must be someone else.' });
    }
    election.questions.forEach((question) => assertPossibleTotals(question, input));
    await transaction
      .insertInto('paperCounts')
      .values({ id, communityId, electionId, ballotCount, totals: toJsonb(totals), createdBy, createdAt })
      .execute();
    const witnessNote = witnessName === null ? '' : `, with ${witnessName} as witness`;
    await recordRollEvent(
      scope,
      `Counted ${formatCount(ballotCount, 'paper ballot')}${witnessNote}`,
      election,
    );
    if (witnessName !== null) {
      await markConfirmed(scope, id);
    }
  });
  return { id };
}

export function confirmPaperCount(
  context: Context,
  member: Member,
  { electionId, paperCountId }: { electionId: string; paperCountId: string },
): Promise<void> {
  return changeElection(context, member, electionId, async (scope) => {
    const paperCount = await findLatestPaperCount(scope.transaction, member, electionId);
    if (paperCount?.id !== paperCountId) {
      throw new ConflictError(
        PREVIEW_OUTDATED_CODE,
        'The ballots were just counted again. Check the new totals first.',
      );
    }
    if (paperCount.isConfirmed) {
      return;
    }
    if (paperCount.isOwn) {
      throw new ConflictError('own_paper_count', 'Another board member must confirm your count.');
    }
    await recordRollEvent(scope, 'Confirmed the count of the paper ballots', scope.election);
    await markConfirmed(scope, paperCountId);
  });
}
