import {
  canViewBoardRecords,
  canViewOwnerRecords,
  formatMeetingTitle,
  idField,
  instantField,
  type Election,
  type ElectionSummary,
  type Instant,
  type OwnBallot,
  type Page,
  type PageRequest,
  type PaperCount,
  type PendingBallot,
  type PendingPaperCount,
} from '@hoa/contract';
import { takeWhile } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { ForbiddenError } from '../../../errors';
import { getUser, selectAuthorName } from '../../people/auth';
import { findOwnerRefusal, getRoll, listOwnVoters, type Roll } from '../voter-rolls';
import { findBallotRefusal, findVote } from './ballots';
import { getElectionQuorum, getVisibleElection, selectElectionStatus, type StoredElection } from './record';
import { findElectionResult } from './results';

function selectSummaries(
  database: Database,
  { communityId, now }: Actor,
): SelectQueryBuilder<DB, 'elections', ElectionSummary> {
  const eligibleCount = sql<number>`coalesce(
    (final_quorum ->> 'eligibleCount')::bigint, (select count(*) from voters where roll_id = elections.roll_id)
  )`;
  const votedCount = sql<number>`(select count(*) from votes where election_id = elections.id and is_current)`;
  return database
    .selectFrom('elections')
    .select(['id', 'title', 'meetingId', 'ballotType', 'closesAt', selectElectionStatus(now).as('status')])
    .select([eligibleCount.as('eligibleCount'), votedCount.as('votedCount')])
    .where('communityId', '=', communityId);
}

export function listElections(
  database: Database,
  member: Member,
  pageRequest: PageRequest,
): Promise<Page<ElectionSummary>> {
  if (!canViewOwnerRecords(member)) {
    throw new ForbiddenError();
  }
  const elections = selectSummaries(database, member);
  const query = canViewBoardRecords(member) ? elections : elections.where('rollId', 'is not', null);
  return listPage(database, query, pageRequest, {
    direction: 'desc',
    columns: { closesAt: instantField, id: idField },
  });
}

/** Includes drafts. */
export function listMeetingElections(
  database: Database,
  actor: Actor,
  meetingId: string,
): Promise<ElectionSummary[]> {
  return selectSummaries(database, actor)
    .where('meetingId', '=', meetingId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** A condition on an `elections` row: voting is over, and it has no result yet. */
export function selectIsAwaitingResult(now: Instant): RawBuilder<SqlBool> {
  return sql`(counted_at is null and ${selectElectionStatus(now)} in ('ended', 'counting'))`;
}

export function listElectionsAwaitingResult(database: Database, actor: Actor): Promise<ElectionSummary[]> {
  return selectSummaries(database, actor).where(selectIsAwaitingResult(actor.now)).execute();
}

export function listPendingBallots(database: Database, member: Member): Promise<PendingBallot[]> {
  return database
    .selectFrom('voters')
    .innerJoin('elections', 'elections.rollId', 'voters.rollId')
    .innerJoin('units', 'units.id', 'voters.unitId')
    .select([
      'elections.id as electionId',
      'title',
      'closesAt',
      'isPaperOnly',
      'unitId',
      'label as unitLabel',
    ])
    .where(isAnyOf('ownershipId', member.ownershipIds))
    .where('isUnclosed', '=', true)
    .where('closesAt', '>', member.now)
    .where(
      sql<SqlBool>`not exists (select from votes where election_id = elections.id and voter_id = voters.id)`,
    )
    .orderBy('closesAt')
    .orderBy('elections.id')
    .orderBy('label')
    .execute();
}

async function listOwnBallots(
  database: Database,
  member: Member,
  roll: Roll,
  election: StoredElection,
): Promise<OwnBallot[]> {
  const user = await getUser(database, member.userId);
  return (await listOwnVoters(database, roll, member)).map((voter) => ({
    unitId: voter.unitId,
    unitLabel: voter.unitLabel,
    vote: findVote(election, voter) ?? null,
    refusalMessage:
      findOwnerRefusal(voter, user) ?? findBallotRefusal(roll, election, voter)?.message ?? null,
  }));
}

export function getTurnout(
  database: Database,
  actor: Actor,
  electionId: string,
): Promise<ElectionSummary & { paperVoteCount: number }> {
  const paperVoteCount = sql<number>`(
    select count(*) from votes where election_id = elections.id and is_current and channel = 'paper'
  )`;
  return selectSummaries(database, actor)
    .select(paperVoteCount.as('paperVoteCount'))
    .where('id', '=', electionId)
    .executeTakeFirstOrThrow();
}

/** Closing early needs the ballot of every unit, or the meeting to have begun. */
export function canCloseElection(
  { status, votedCount, eligibleCount }: ElectionSummary,
  meeting: { date: Instant } | null,
  now: Instant,
): boolean {
  const hasMeetingBegun = meeting !== null && meeting.date <= now;
  return status === 'ended' || (status === 'open' && (hasMeetingBegun || votedCount === eligibleCount));
}

interface StoredPaperCount extends PaperCount {
  createdBy: string | null;
  authorName: string;
}

/** Lists the counts since the last confirmed one, latest first. */
export async function listPendingPaperCounts(
  database: Database,
  electionId: string,
): Promise<StoredPaperCount[]> {
  const paperCounts = await database
    .selectFrom('paperCounts')
    .select(['ballotCount', 'totals', 'isConfirmed', 'createdBy'])
    .select(selectAuthorName('paperCounts.createdBy').as('authorName'))
    .where('electionId', '=', electionId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return takeWhile(paperCounts, ({ isConfirmed }) => !isConfirmed);
}

async function findPendingPaperCount(
  database: Database,
  member: Member,
  { id, finalQuorum }: StoredElection,
): Promise<PendingPaperCount | null> {
  if (finalQuorum === null || !canViewBoardRecords(member)) {
    return null;
  }
  const [latestCount, ...earlierCounts] = await listPendingPaperCounts(database, id);
  if (latestCount === undefined) {
    return null;
  }
  return {
    authorName: latestCount.authorName,
    isOwn: latestCount.createdBy === member.userId,
    hasMismatch: earlierCounts.some(({ createdBy }) => createdBy !== latestCount.createdBy),
  };
}

async function findMeeting(
  database: Database,
  timeZone: string,
  meetingId: string | null,
): Promise<Election['meeting']> {
  if (meetingId === null) {
    return null;
  }
  const meeting = await database
    .selectFrom('meetings')
    .select(['title', 'type', 'date', 'documentId'])
    .where('id', '=', meetingId)
    .executeTakeFirstOrThrow();
  return {
    title: formatMeetingTitle(meeting, timeZone),
    date: meeting.date,
    isPublished: meeting.documentId !== null,
  };
}

export async function getElection(database: Database, member: Member, electionId: string): Promise<Election> {
  const election = await getVisibleElection(database, member, electionId);
  const turnout = await getTurnout(database, member, electionId);
  const meeting = await findMeeting(database, member.timeZone, election.meetingId);
  const roll = election.rollId === null ? null : await getRoll(database, member.communityId, election.rollId);
  const quorum = roll && (await getElectionQuorum(database, roll, election)).quorum;
  const result = await findElectionResult(database, election);
  const choiceResults = result?.questions.flatMap(({ choices }) => choices);
  return {
    ...turnout,
    ...election,
    meeting,
    quorum,
    hasQuorum: quorum?.hasQuorum ?? false,
    canClose: canCloseElection(turnout, meeting, member.now),
    pendingPaperCount: await findPendingPaperCount(database, member, election),
    ownBallots: roll === null ? [] : await listOwnBallots(database, member, roll, election),
    results: choiceResults?.map(({ id, voteCount }) => ({ choiceId: id, voteCount })) ?? null,
    result,
  };
}
