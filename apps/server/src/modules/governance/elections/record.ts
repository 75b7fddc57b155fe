import {
  canViewBoardRecords,
  canViewOwnerRecords,
  type ElectionStatus,
  type Instant,
  type Quorum,
} from '@hoa/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Actor, Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../errors';
import {
  formatVotingTime,
  getQuorum,
  lockRoll,
  type Roll,
  type RollScope,
  type VoterMessage,
} from '../voter-rolls';

export interface StoredElection extends Selectable<DB['elections']> {
  status: ElectionStatus;
}

/** A transaction that holds the lock of the roll of `election`. */
export interface ElectionScope extends RollScope {
  election: StoredElection;
}

export function selectElectionStatus(now: Instant): RawBuilder<ElectionStatus> {
  return sql`case
    when elections.cancel_reason is not null then 'canceled'
    when elections.counted_at is not null then 'closed'
    when elections.final_quorum is not null then 'counting'
    when elections.roll_id is null then 'draft'
    when elections.closes_at <= ${now} then 'ended'
    else 'open'
  end`;
}

export function selectStoredElections(
  database: Database,
  { communityId, now }: Actor,
): SelectQueryBuilder<DB, 'elections', StoredElection> {
  return database
    .selectFrom('elections')
    .selectAll()
    .select(selectElectionStatus(now).as('status'))
    .where('communityId', '=', communityId)
    .orderBy('createdAt')
    .orderBy('id');
}

export function getStoredElection(
  database: Database,
  actor: Actor,
  electionId: string,
): Promise<StoredElection> {
  return selectStoredElections(database, actor)
    .where('id', '=', electionId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export async function getVisibleElection(
  database: Database,
  member: Member,
  electionId: string,
): Promise<StoredElection> {
  if (!canViewOwnerRecords(member)) {
    throw new ForbiddenError();
  }
  const election = await getStoredElection(database, member, electionId);
  if (election.status === 'draft' && !canViewBoardRecords(member)) {
    throw new NotFoundError();
  }
  return election;
}

export function getRollId({ rollId }: StoredElection): string {
  if (rollId === null) {
    throw new ConflictError('election_draft', "Voting hasn't opened yet.");
  }
  return rollId;
}

/** Runs `applyChange` in a transaction that holds the lock of the election's roll. */
export function changeElection<Result>(
  { database, jobQueue }: Context,
  actor: Actor,
  electionId: string,
  applyChange: (scope: ElectionScope) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const rollId = getRollId(await getStoredElection(transaction, actor, electionId));
    const scope = await lockRoll(transaction, jobQueue, actor, rollId);
    return applyChange({ ...scope, election: await getStoredElection(transaction, actor, electionId) });
  });
}

/** Returns why `election` takes no ballots, or null while it does. */
export function findClosedReason({ status, closesAt }: StoredElection, timeZone: string): string | null {
  switch (status) {
    case 'open':
      return null;
    case 'canceled':
      return 'The board canceled this vote.';
    default:
      return `Voting closed on ${formatVotingTime(closesAt, timeZone)}.`;
  }
}

export function assertElectionOpen({ election, roll }: ElectionScope): void {
  const closedReason = findClosedReason(election, roll.timeZone);
  if (closedReason !== null) {
    throw new ConflictError('election_closed', closedReason);
  }
}

/**
 * The quorum of a meeting's election counts everyone at the meeting. It is fixed at closing.
 * An election with its own `quorumPercent` does not count the ballots of the meeting's other elections.
 */
export async function getElectionQuorum(
  database: Database,
  roll: Roll,
  { id, finalQuorum, finalRollWeight, quorumPercent }: StoredElection,
): Promise<{ quorum: Quorum; rollWeight: bigint }> {
  if (finalQuorum !== null && finalRollWeight !== null) {
    return { quorum: finalQuorum, rollWeight: BigInt(finalRollWeight) };
  }
  return getQuorum(database, roll, {
    quorumPercent: quorumPercent ?? roll.meeting?.quorumPercent ?? 0,
    allowsProxies: roll.allowsProxyBallots,
    electionId: quorumPercent === null ? undefined : id,
  });
}

export function buildElectionMessage(
  { id: refId, title }: StoredElection,
  content: Pick<VoterMessage, 'heading' | 'paragraphs' | 'linkLabel'>,
): VoterMessage {
  return { kind: 'ballot', refId, title, ...content };
}
