import type { Election } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor, Context, Member } from '../../../context';
import { toJsonb } from '../../../db/expressions';
import { ConflictError } from '../../../errors';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { setMatterStatus } from '../../platform/letters';
import { findMeetingQuorum, notifyAllVoters } from '../voter-rolls';
import { canCloseElection, getElection, getTurnout } from './queries';
import {
  assertElectionOpen,
  buildElectionMessage,
  changeElection,
  getElectionQuorum,
  type ElectionScope,
} from './record';

/** Makes the totals visible, and tells every owner. */
export async function publishResult(scope: ElectionScope, heading: string): Promise<void> {
  const { transaction, actor, election } = scope;
  await transaction
    .updateTable('elections')
    .set({ countedAt: actor.now })
    .where('id', '=', election.id)
    .execute();
  const paragraphs = [`The ballots in “${election.title}” have been counted.`];
  await notifyAllVoters(
    scope,
    buildElectionMessage(election, { heading, paragraphs, linkLabel: 'See the result' }),
  );
}

/** Takes the ballots that were never mailed out of To mail. */
export function withdrawBallotLetters({ transaction, election }: ElectionScope): Promise<void> {
  return setMatterStatus(
    transaction,
    { communityId: election.communityId, matterId: election.id, kind: 'ballot' },
    'closed',
  );
}

async function finishVoting(scope: ElectionScope): Promise<void> {
  const { transaction, actor, roll, election } = scope;
  const { quorum, rollWeight } = await getElectionQuorum(transaction, roll, election);
  const { paperVoteCount } = await getTurnout(transaction, actor, election.id);
  await transaction
    .updateTable('elections')
    .set({
      finalQuorum: toJsonb(quorum),
      finalRollWeight: String(rollWeight),
      closesAt: election.closesAt < actor.now ? election.closesAt : actor.now,
    })
    .where('id', '=', election.id)
    .execute();
  await withdrawBallotLetters(scope);
  await recordAuditEvent(transaction, actor, 'votes', `Closed voting in “${election.title}”`, {
    type: 'election',
    id: election.id,
  });
  const needsPaperCount = election.ballotType === 'secret' && (election.isPaperOnly || paperVoteCount > 0);
  if (!needsPaperCount) {
    await publishResult(scope, 'The result is in');
  }
}

/** A repeat changes nothing. */
export function closeElection(context: Context, member: Member, electionId: string): Promise<Election> {
  return changeElection(context, member, electionId, async (scope) => {
    const { transaction, roll, election } = scope;
    if (canCloseElection(await getTurnout(transaction, member, electionId), roll.meeting, member.now)) {
      await finishVoting(scope);
    } else if (election.finalQuorum === null) {
      assertElectionOpen(scope);
      const condition =
        roll.meeting === null ? 'every home has voted' : 'every home has voted or the meeting has begun';
      throw new ConflictError('election_not_closable', `Voting can close early only once ${condition}.`);
    }
    return getElection(transaction, member, electionId);
  });
}

/** A meeting's election without a quorum waits for the board, which can adjourn the meeting and keep the ballots. */
async function canBeAdjourned({ transaction, roll, election }: ElectionScope): Promise<boolean> {
  const { quorum } = await getElectionQuorum(transaction, roll, election);
  const meetingQuorum = await findMeetingQuorum(transaction, roll);
  return roll.meeting?.isPublished === false && !quorum.hasQuorum && !meetingQuorum?.hasQuorum;
}

function closeEndedElection(context: Context, actor: Actor, electionId: string): Promise<void> {
  return changeElection(context, { ...actor, userId: null }, electionId, async (scope) => {
    if (scope.election.status === 'ended' && !(await canBeAdjourned(scope))) {
      await finishVoting(scope);
    }
  });
}

/** Like `getElection`, but does not leave an ended election to the scheduler, which can be five minutes away. */
export async function getCurrentElection(
  context: Context,
  member: Member,
  electionId: string,
): Promise<Election> {
  const election = await getElection(context.database, member, electionId);
  if (election.status !== 'ended') {
    return election;
  }
  await closeEndedElection(context, member, electionId);
  return getElection(context.database, member, electionId);
}

export async function runElectionJob(context: Context): Promise<void> {
  const dueElections = await context.database
    .selectFrom('elections')
    .innerJoin('communities', 'communities.id', 'elections.communityId')
    .select(['communities.id', 'timeZone', 'elections.id as electionId'])
    .where(sql<SqlBool>`is_unclosed`)
    .where('closesAt', '<=', context.clock.getNow())
    .where('archivedAt', 'is', null)
    .execute();
  await runForCommunities(context, dueElections, (actor, { electionId }) =>
    closeEndedElection(context, actor, electionId),
  );
}
