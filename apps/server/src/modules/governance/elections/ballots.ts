import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatDate,
  formatUnitName,
  VOTING_CHANNEL_PHRASES,
  type BallotAnswers,
  type EndpointRequest,
  type Vote,
  type VotingChannel,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { assertRetryUnedited, createIdConflictError } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import {
  getOwnVoter,
  getVoter,
  notifyVoters,
  recordRollEvent,
  transferSoldVoters,
  type Roll,
  type StoredVoter,
} from '../voter-rolls';
import { addSecretBallot, encodeBallot } from './ballot-boxes';
import {
  assertElectionOpen,
  buildElectionMessage,
  changeElection,
  findClosedReason,
  type ElectionScope,
  type StoredElection,
} from './record';

export const PAPER_ONLY_MESSAGE = 'In your state, a secret vote is on paper only.';

interface NewVote {
  id: string;
  channel: VotingChannel;
  isByProxy: boolean;
  /** Null for a secret ballot on paper, which is counted by hand. */
  marks: string | null;
}

export function findVote({ id }: StoredElection, { votes }: StoredVoter): Vote | undefined {
  return votes.find(({ electionId }) => electionId === id);
}

function findSecondBallotRefusal(election: StoredElection, voter: StoredVoter): ConflictError | undefined {
  const vote = findVote(election, voter);
  if (election.ballotType === 'signed' || vote === undefined) {
    return undefined;
  }
  const message = `${formatUnitName(voter.unitLabel)} already voted on ${formatDate(vote.votedOn, 'long')}. A secret ballot can't be changed.`;
  return new ConflictError('already_voted', message);
}

/** Returns why an owner cannot cast the ballot of `voter` in the app or by a link. */
export function findBallotRefusal(
  roll: Roll,
  election: StoredElection,
  voter: StoredVoter,
): ConflictError | undefined {
  const closedReason = findClosedReason(election, roll.timeZone);
  if (closedReason !== null) {
    return new ConflictError('election_closed', closedReason);
  }
  if (election.isPaperOnly) {
    return new ConflictError('paper_only', PAPER_ONLY_MESSAGE);
  }
  return findSecondBallotRefusal(election, voter);
}

/** Tells every co-owner that the unit voted. */
async function insertVote(
  scope: ElectionScope,
  voter: StoredVoter,
  { marks, ...vote }: NewVote,
): Promise<void> {
  const { transaction, actor, election } = scope;
  const { id: electionId, communityId, ballotType } = election;
  const previousVote = findVote(election, voter);
  if (previousVote !== undefined) {
    await transaction
      .updateTable('votes')
      .set({ isCurrent: false })
      .where('id', '=', previousVote.id)
      .execute();
  }
  await transaction
    .insertInto('votes')
    .values({
      ...vote,
      communityId,
      electionId,
      ballotType,
      voterId: voter.id,
      marks: ballotType === 'signed' ? marks : null,
      votedOn: actor.today,
      createdBy: actor.userId,
    })
    .execute();
  if (ballotType === 'secret' && marks !== null) {
    await addSecretBallot(transaction, election, marks);
  }
  const manner = vote.isByProxy ? 'by your proxy' : VOTING_CHANNEL_PHRASES[vote.channel];
  const replacementNote = previousVote === undefined ? '' : ' It replaces the earlier one.';
  const paragraphs = [
    `Your home's ballot in “${election.title}” was cast ${manner}.${replacementNote}`,
    "If you didn't expect this, tell your board.",
  ];
  await notifyVoters(
    scope,
    [voter],
    buildElectionMessage(election, { heading: 'Your home has voted', paragraphs }),
  );
}

/** Returns true when the vote with `id` is already recorded for `voter`. */
export async function isRepeatedVote(
  { transaction, election }: ElectionScope,
  voter: StoredVoter,
  id: string,
): Promise<boolean> {
  const vote = await transaction
    .selectFrom('votes')
    .select(['electionId', 'voterId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (vote !== undefined && (vote.electionId !== election.id || vote.voterId !== voter.id)) {
    throw createIdConflictError();
  }
  return vote !== undefined;
}

/** The caller has checked that it acts for an owner of `voter`. */
export async function castOwnerBallot(
  scope: ElectionScope,
  voter: StoredVoter,
  { id, channel, answers }: { id: string; channel: 'app' | 'link'; answers: BallotAnswers },
): Promise<void> {
  const refusal = findBallotRefusal(scope.roll, scope.election, voter);
  if (refusal !== undefined) {
    throw refusal;
  }
  await insertVote(scope, voter, {
    id,
    channel,
    isByProxy: false,
    marks: encodeBallot(scope.election.questions, answers),
  });
}

export async function castBallot(
  context: Context,
  member: Member,
  electionId: string,
  { id = randomUUID(), unitId, answers }: EndpointRequest<typeof endpoints.castBallot>,
): Promise<{ id: string }> {
  await changeElection(context, member, electionId, async (scope) => {
    const voter = await getOwnVoter(scope.transaction, scope.roll, member, unitId);
    if (await isRepeatedVote(scope, voter, id)) {
      assertRetryUnedited(member);
    } else {
      await castOwnerBallot(scope, voter, { id, channel: 'app', answers });
    }
  });
  return { id };
}

function assertProxyCanVote({ roll, election }: ElectionScope, voter: StoredVoter): void {
  const unitName = formatUnitName(voter.unitLabel);
  if (!roll.allowsProxyBallots) {
    throw new ConflictError('proxy_unavailable', "In your state, a proxy can't vote in an election.");
  }
  if (voter.presence !== 'proxy') {
    throw new ConflictError('proxy_unavailable', `${unitName} has no proxy who is checked in.`);
  }
  if (findVote(election, voter)?.isByProxy === false) {
    throw new ConflictError('already_voted', `The owner of ${unitName} has voted, so their proxy can't.`);
  }
}

function encodePaperBallot(
  { ballotType, questions }: StoredElection,
  answers: BallotAnswers | undefined,
): string | null {
  if (ballotType === 'secret' && answers !== undefined) {
    throw new ValidationError({ answers: 'A secret paper ballot stays sealed until the count.' });
  }
  if (ballotType === 'signed' && answers === undefined) {
    throw new ValidationError({ answers: "Enter the ballot's choices." });
  }
  return answers === undefined ? null : encodeBallot(questions, answers);
}

export async function recordPaperBallot(
  context: Context,
  member: Member,
  electionId: string,
  { id = randomUUID(), unitId, answers, isByProxy }: EndpointRequest<typeof endpoints.recordPaperBallot>,
): Promise<{ id: string }> {
  await changeElection(context, member, electionId, async (scope) => {
    const { transaction, roll, election } = scope;
    const voter = await getVoter(transaction, roll, unitId);
    if (await isRepeatedVote(scope, voter, id)) {
      assertRetryUnedited(member);
      return;
    }
    assertElectionOpen(scope);
    const refusal = findSecondBallotRefusal(election, voter);
    if (refusal !== undefined) {
      throw refusal;
    }
    if (isByProxy) {
      assertProxyCanVote(scope, voter);
    }
    await insertVote(scope, voter, {
      id,
      channel: 'paper',
      isByProxy,
      marks: encodePaperBallot(election, answers),
    });
    const source = isByProxy ? 'from the proxy of' : 'for';
    await recordRollEvent(
      scope,
      `Entered a paper ballot ${source} ${formatUnitName(voter.unitLabel)}`,
      election,
    );
  });
  return { id };
}

async function restorePreviousVote({ transaction, election }: ElectionScope, voterId: string): Promise<void> {
  const latestVoteId = transaction
    .selectFrom('votes')
    .select('id')
    .where((builder) => builder.and({ electionId: election.id, voterId }))
    .orderBy('sequenceNumber', 'desc')
    .limit(1);
  await transaction.updateTable('votes').set({ isCurrent: true }).where('id', '=', latestVoteId).execute();
}

/** A repeat changes nothing. */
export function deletePaperBallot(
  context: Context,
  member: Member,
  { electionId, voteId }: { electionId: string; voteId: string },
): Promise<void> {
  return changeElection(context, member, electionId, async (scope) => {
    const { transaction, roll, election } = scope;
    assertElectionOpen(scope);
    const vote = await transaction
      .deleteFrom('votes')
      .using('voters')
      .whereRef('voters.id', '=', 'votes.voterId')
      .where((builder) => builder.and({ 'votes.id': voteId, electionId, channel: 'paper' }))
      .returning('unitId')
      .executeTakeFirst();
    if (vote === undefined) {
      return;
    }
    const voter = await getVoter(transaction, roll, vote.unitId);
    await restorePreviousVote(scope, voter.id);
    await recordRollEvent(scope, `Removed the paper ballot of ${formatUnitName(voter.unitLabel)}`, election);
    const message = buildElectionMessage(election, {
      heading: 'A paper ballot was removed',
      paragraphs: [
        'The board removed the paper ballot that it had entered for your home. Check whether you still need to vote.',
      ],
      linkLabel: 'Check your ballot',
    });
    await notifyVoters(scope, [voter], message);
    await transferSoldVoters(scope);
  });
}
