import {
  formatMeetingTitle,
  getCalendarDate,
  getStateVotingRules,
  joinDetails,
  MEETING_PUBLISHED_CODE,
  VOTE_WEIGHTING_LABELS,
  type BallotType,
  type CalendarDate,
  type Instant,
  type StateVotingRules,
  type VoteWeighting,
} from '@hoa/contract';
import { omit } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import { ConflictError, NotFoundError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { recordAuditEvent, type AuditRecord } from '../../platform/audit-log';
import { assertTenantsIdentified, assertValidRoster, listRosterEntries, type RosterEntry } from './roster';

export interface RollMeeting {
  id: string;
  /** Never empty. */
  title: string;
  date: Instant;
  /** The calendar date of `date`. */
  day: CalendarDate;
  location: string;
  quorumPercent: number;
  isPublished: boolean;
}

export interface RollElection {
  id: string;
  title: string;
  ballotType: BallotType;
  isPaperOnly: boolean;
  closesAt: Instant;
  isUnclosed: boolean;
}

export interface Roll extends Pick<StateVotingRules, 'allowsProxies' | 'allowsProxyBallots'> {
  id: string;
  communityId: string;
  timeZone: string;
  voteWeighting: VoteWeighting;
  meeting: RollMeeting | null;
  /** Those that were opened and not canceled. */
  elections: RollElection[];
}

/** A transaction that holds the lock of `roll`. */
export interface RollScope {
  transaction: Transaction;
  jobQueue: JobQueue;
  actor: Actor;
  roll: Roll;
}

async function getRollMeeting(database: Database, meetingId: string, timeZone: string): Promise<RollMeeting> {
  const { documentId, ...meeting } = await database
    .selectFrom('meetings')
    .select(['id', 'title', 'type', 'date', 'location', 'quorumPercent', 'documentId'])
    .where('id', '=', meetingId)
    .where('quorumPercent', 'is not', null)
    .$narrowType<{ quorumPercent: NotNull }>()
    .executeTakeFirstOrThrow();
  return {
    ...meeting,
    title: formatMeetingTitle(meeting, timeZone),
    day: getCalendarDate(meeting.date, timeZone),
    isPublished: documentId !== null,
  };
}

export async function getRoll(database: Database, communityId: string, rollId: string): Promise<Roll> {
  const { meetingId, stateCode, associationType, ...roll } = await database
    .selectFrom('voterRolls')
    .innerJoin('communities', 'communities.id', 'voterRolls.communityId')
    .select(['voterRolls.id', 'communityId', 'meetingId', 'voteWeighting'])
    .select(['timeZone', 'stateCode', 'associationType'])
    .where((builder) => builder.and({ communityId, 'voterRolls.id': rollId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const elections = await database
    .selectFrom('elections')
    .select(['id', 'title', 'ballotType', 'isPaperOnly', 'closesAt', 'isUnclosed'])
    .where('rollId', '=', rollId)
    .where('cancelReason', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return {
    ...roll,
    ...getStateVotingRules({ stateCode, associationType }),
    meeting: meetingId === null ? null : await getRollMeeting(database, meetingId, roll.timeZone),
    elections,
  };
}

/** Returns undefined until the meeting's notice is sent or one of its elections opens. */
export async function findMeetingRollId(
  database: Database,
  communityId: string,
  meetingId: string,
): Promise<string | undefined> {
  const roll = await database
    .selectFrom('voterRolls')
    .select('id')
    .where((builder) => builder.and({ communityId, meetingId }))
    .executeTakeFirst();
  return roll?.id;
}

/**
 * Every ballot, proxy, check-in, correction and closing holds this lock.
 * The shared lock on the meeting keeps them from committing while its minutes are being published.
 */
export async function lockRoll(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  rollId: string,
): Promise<RollScope> {
  const { communityId } = actor;
  const rollQuery = transaction
    .selectFrom('voterRolls')
    .select('meetingId')
    .where((builder) => builder.and({ communityId, id: rollId }));
  await transaction.selectFrom('meetings').select('id').where('id', '=', rollQuery).forKeyShare().execute();
  await rollQuery.forNoKeyUpdate().execute();
  return { transaction, jobQueue, actor, roll: await getRoll(transaction, communityId, rollId) };
}

/** Returns undefined for a meeting that has no roll yet. */
export async function lockMeetingRoll(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  meetingId: string,
): Promise<RollScope | undefined> {
  const rollId = await findMeetingRollId(transaction, actor.communityId, meetingId);
  return rollId === undefined ? undefined : lockRoll(transaction, jobQueue, actor, rollId);
}

/** True while the roll can still decide something. Afterwards it is a record, which no sale or correction changes. */
export function isRollActive({ meeting, elections }: Roll, today: CalendarDate): boolean {
  return (
    elections.some(({ isUnclosed }) => isUnclosed) || (meeting !== null && isMeetingUpcoming(meeting, today))
  );
}

export function isMeetingUpcoming({ isPublished, day }: RollMeeting, today: CalendarDate): boolean {
  return !isPublished && day >= today;
}

/** Returns the meeting of `roll`, whose attendance and proxies are final once its minutes are published. */
export function getUnpublishedMeeting({ meeting }: Roll): RollMeeting {
  if (meeting === null) {
    throw new ConflictError('no_meeting', 'This vote has no meeting.');
  }
  if (meeting.isPublished) {
    throw new ConflictError(
      MEETING_PUBLISHED_CODE,
      "This meeting's minutes are published, so this can't change.",
    );
  }
  return meeting;
}

export function insertVoters(
  transaction: Transaction,
  { id: rollId, communityId }: Pick<Roll, 'id' | 'communityId'>,
  entries: (RosterEntry & { isCheckedIn?: boolean })[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    ...omit(entry, ['unitLabel']),
    weight: entry.weight ?? 0,
    rollId,
    communityId,
  }));
  return insertRows(transaction, 'voters', rows);
}

async function createRoll(
  transaction: Transaction,
  fields: { communityId: string; meetingId: string | null; voteWeighting: VoteWeighting },
): Promise<string> {
  await assertTenantsIdentified(transaction, fields.communityId);
  const entries = await listRosterEntries(transaction, fields);
  assertValidRoster(entries);
  const roll = await transaction
    .insertInto('voterRolls')
    .values(fields)
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertVoters(transaction, roll, entries);
  return roll.id;
}

/** Locks the meeting's roll, or a new one with today's owners. The caller holds the community lock, against a sale. */
export async function freezeRoll(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { meetingId, voteWeighting }: { meetingId: string | null; voteWeighting: VoteWeighting },
): Promise<RollScope> {
  const { communityId } = actor;
  const existingId =
    meetingId === null ? undefined : await findMeetingRollId(transaction, communityId, meetingId);
  const rollId = existingId ?? (await createRoll(transaction, { communityId, meetingId, voteWeighting }));
  return lockRoll(transaction, jobQueue, actor, rollId);
}

/** Adds `summary` to what is listed with a result, and to Activity. Owners read it, so it names no owner. */
export async function recordRollEvent(
  { transaction, actor, roll }: RollScope,
  summary: string,
  election?: { id: string; title: string },
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = actor;
  await transaction
    .insertInto('voterRollEvents')
    .values({ communityId, rollId: roll.id, electionId: election?.id, summary, createdBy, createdAt })
    .execute();
  const subject = election ?? roll.meeting ?? roll.elections[0];
  const record: AuditRecord | undefined = subject && {
    type: subject === roll.meeting ? 'meeting' : 'election',
    id: subject.id,
  };
  await recordAuditEvent(transaction, actor, 'votes', joinDetails([summary, subject?.title]), record);
}

export async function setRollWeighting(scope: RollScope, voteWeighting: VoteWeighting): Promise<void> {
  const { transaction, roll } = scope;
  if (roll.elections.length > 0) {
    throw new ConflictError('voting_started', "Voting has opened, so this can't change.", 'voteWeighting');
  }
  assertValidRoster(await listRosterEntries(transaction, { ...roll, voteWeighting }));
  await transaction.updateTable('voterRolls').set({ voteWeighting }).where('id', '=', roll.id).execute();
  await transaction
    .updateTable('voters')
    .from('units')
    .set({ weight: voteWeighting === 'share' ? sql`coalesce(units.assessment_share, 0)` : 1 })
    .whereRef('units.id', '=', 'voters.unitId')
    .where('rollId', '=', roll.id)
    .execute();
  await recordRollEvent(scope, `Changed how votes count to: ${VOTE_WEIGHTING_LABELS[voteWeighting]}`);
}
