import {
  addSecondsToInstant,
  formatCount,
  formatInstant,
  type ElectionStatus,
  type Instant,
  type VoteWeighting,
} from '@hoa/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { ConflictError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  buildBallotMessage,
  formatVotingTime,
  listRollVoters,
  lockRoll,
  notifyAllVoters,
  notifyVoters,
  recordRollEvent,
  transferSoldVoters,
} from '../voter-rolls';
import { findVote } from './ballots';
import { withdrawBallotLetters } from './closing';
import { WEIGHTED_SECRET_MESSAGE } from './drafts';
import {
  assertElectionOpen,
  buildElectionMessage,
  changeElection,
  selectStoredElections,
  type ElectionScope,
} from './record';

export function remindVoters(context: Context, member: Member, electionId: string): Promise<void> {
  return changeElection(context, member, electionId, async (scope) => {
    const { transaction, roll, election } = scope;
    assertElectionOpen(scope);
    if (election.remindedOn === member.today) {
      return;
    }
    const voters = (await listRollVoters(transaction, roll)).filter(
      (voter) => findVote(election, voter) === undefined,
    );
    await transaction
      .updateTable('elections')
      .set({ remindedOn: member.today })
      .where('id', '=', electionId)
      .execute();
    await notifyVoters(scope, voters, {
      ...buildBallotMessage(election, roll.timeZone),
      heading: 'Remember to vote',
    });
    const summary = `Reminded ${formatCount(voters.length, 'home')} to vote in “${election.title}”`;
    await recordAuditEvent(transaction, member, 'votes', summary, { type: 'election', id: electionId });
  });
}

async function postponeClosing(scope: ElectionScope, closesAt: Instant): Promise<void> {
  const { transaction, roll, election } = scope;
  await transaction.updateTable('elections').set({ closesAt }).where('id', '=', election.id).execute();
  await recordRollEvent(
    scope,
    `Extended voting until ${formatInstant(closesAt, roll.timeZone, 'dateTime')}`,
    election,
  );
  const message = buildElectionMessage(election, {
    heading: 'More time to vote',
    paragraphs: [
      `Voting in “${election.title}” now closes on ${formatVotingTime(closesAt, roll.timeZone)}. A ballot that is already cast still counts.`,
    ],
    linkLabel: 'Open your ballot',
  });
  await notifyAllVoters(scope, message);
}

export function extendElection(
  context: Context,
  member: Member,
  electionId: string,
  closesAt: Instant,
): Promise<void> {
  return changeElection(context, member, electionId, async (scope) => {
    assertElectionOpen(scope);
    if (closesAt < scope.election.closesAt) {
      const currentTime = formatInstant(scope.election.closesAt, member.timeZone, 'dateTime');
      throw new ValidationError({ closesAt: `Choose a time after ${currentTime}.` });
    }
    if (closesAt > scope.election.closesAt) {
      await postponeClosing(scope, closesAt);
    }
  });
}

/** Destroys the ballots unread, so that canceling reveals no total. */
export function cancelElection(
  context: Context,
  member: Member,
  electionId: string,
  reason: string,
): Promise<void> {
  return changeElection(context, member, electionId, async (scope) => {
    const { transaction, election } = scope;
    if (election.status === 'canceled') {
      return;
    }
    if (!election.isUnclosed) {
      throw new ConflictError('election_closed', "Voting has closed, so this vote can't be canceled.");
    }
    await transaction
      .updateTable('elections')
      .set({ cancelReason: reason })
      .where('id', '=', electionId)
      .execute();
    await transaction.deleteFrom('votes').where('electionId', '=', electionId).execute();
    await transaction.deleteFrom('ballotBoxes').where('electionId', '=', electionId).execute();
    await withdrawBallotLetters(scope);
    await recordRollEvent(scope, `Canceled the vote: ${reason}`, election);
    const paragraphs = [
      `The board canceled “${election.title}”. Its ballots were destroyed without being counted.`,
      `Reason: ${reason}`,
    ];
    await notifyAllVoters(scope, buildElectionMessage(election, { heading: 'Vote canceled', paragraphs }));
    await transferSoldVoters(scope);
  });
}

interface MeetingMove {
  meetingId: string;
  previousDate: Instant;
  date: Instant;
  /** An adjournment also continues an election that ended without a quorum. */
  statuses: ElectionStatus[];
}

/** An election that would close before its meeting's new `date` moves by as much as the meeting. The caller holds the meeting's lock. */
export async function postponeMeetingElections(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { meetingId, previousDate, date, statuses }: MeetingMove,
): Promise<void> {
  const elections = await selectStoredElections(transaction, actor)
    .where('meetingId', '=', meetingId)
    .where('closesAt', '<=', date)
    .execute();
  for (const election of elections.filter(({ status }) => statuses.includes(status))) {
    const closesAt = addSecondsToInstant(election.closesAt, differenceInSeconds(date, previousDate));
    if (election.rollId === null) {
      await transaction.updateTable('elections').set({ closesAt }).where('id', '=', election.id).execute();
    } else {
      await postponeClosing(
        { ...(await lockRoll(transaction, jobQueue, actor, election.rollId)), election },
        closesAt,
      );
    }
  }
}

/** Gives the meeting's drafts its new `voteWeighting`. The caller holds the meeting's lock. */
export async function setDraftWeighting(
  transaction: Transaction,
  meetingId: string,
  voteWeighting: VoteWeighting,
): Promise<void> {
  const secretDraft = await transaction
    .selectFrom('elections')
    .select('id')
    .where((builder) => builder.and({ meetingId, ballotType: 'secret' }))
    .where('rollId', 'is', null)
    .executeTakeFirst();
  if (voteWeighting === 'share' && secretDraft !== undefined) {
    throw new ValidationError({
      voteWeighting: `${WEIGHTED_SECRET_MESSAGE} Make this meeting's votes signed first.`,
    });
  }
  await transaction
    .updateTable('elections')
    .set({ voteWeighting })
    .where('meetingId', '=', meetingId)
    .where('rollId', 'is', null)
    .execute();
}
