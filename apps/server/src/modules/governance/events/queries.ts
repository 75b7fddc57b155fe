import {
  addCalendarDays,
  canViewBoardRecords,
  canViewOwnerRecords,
  idField,
  instantField,
  type CommunityEvent,
  type EndpointRequest,
  type endpoints,
  type EventDetail,
  type EventStatus,
  type Page,
  type RsvpAnswer,
} from '@hoa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';

const REFUSAL_MESSAGES: Record<EventStatus, string> = {
  draft: "This event isn't published yet.",
  scheduled: 'Cancel this event first, so that everyone who is going finds out.',
  canceled: 'This event was canceled.',
  ended: 'This event has ended.',
};

export function assertEventStatus({ status }: CommunityEvent, allowedStatuses: EventStatus[]): void {
  if (!allowedStatuses.includes(status)) {
    throw new ConflictError(`event_${status}`, REFUSAL_MESSAGES[status]);
  }
}

const ASCENDING_ORDER = { direction: 'asc', columns: { start: instantField, id: idField } } as const;
const DESCENDING_ORDER = { direction: 'desc', columns: { end: instantField, id: idField } } as const;

type EventQuery = SelectQueryBuilder<DB, 'events', CommunityEvent>;

function selectEvents(database: Database, { communityId, userId, now }: Actor): EventQuery {
  const status = sql<EventStatus>`case
    when not published then 'draft'
    when canceled_at is not null then 'canceled'
    when ends_at <= ${now} then 'ended'
    else 'scheduled'
  end`;
  const attendeeCount = sql<number>`(
    select coalesce(sum(head_count), 0) from rsvps where event_id = events.id and answer = 'yes'
  )`;
  const myHeadCount = sql<number>`coalesce(
    (select head_count from rsvps where event_id = events.id and user_id = ${userId} and answer = 'yes'), 0
  )`;
  const myAnswer = sql<RsvpAnswer | null>`(select answer from rsvps where event_id = events.id and user_id = ${userId})`;
  return database
    .selectFrom('events')
    .select([
      'id',
      'title',
      'startsAt as start',
      'endsAt as end',
      'location',
      'capacity',
      'published',
      'meetingId',
      'revision',
    ])
    .select([status.as('status'), attendeeCount.as('attendeeCount')])
    .select([myAnswer.as('myAnswer'), myHeadCount.as('myHeadCount')])
    .where('communityId', '=', communityId);
}

function selectVisibleEvents(database: Database, member: Member): EventQuery {
  const events = selectEvents(database, member);
  const query = canViewOwnerRecords(member) ? events : events.where('isOwnerOnly', '=', false);
  return canViewBoardRecords(member) ? query : query.where('published', '=', true);
}

/** An event is upcoming until it ends. Without `period`, every event is listed, latest first. */
export function listEvents(
  database: Database,
  member: Member,
  { period, ...pageRequest }: EndpointRequest<typeof endpoints.listEvents>,
): Promise<Page<CommunityEvent>> {
  const events = selectVisibleEvents(database, member);
  if (period === 'upcoming') {
    return listPage(database, events.where('endsAt', '>', member.now), pageRequest, ASCENDING_ORDER);
  }
  const query = period === 'past' ? events.where('endsAt', '<=', member.now) : events;
  return listPage(database, query, pageRequest, DESCENDING_ORDER);
}

interface UpcomingEventFilter {
  /** `draft` and `any` include drafts, which only the board may see. */
  status: 'scheduled' | 'draft' | 'any';
  shouldIncludeCanceled?: boolean;
  shouldExcludeOwnerOnly?: boolean;
  /** Keeps events that start no later than this many calendar days after `actor.today`. */
  withinDayCount?: number;
  limit?: number;
}

/** Returns the events that have not ended, soonest first, with the answer of `actor`. */
export function listUpcomingEvents(
  database: Database,
  actor: Actor,
  { status, shouldIncludeCanceled, shouldExcludeOwnerOnly, withinDayCount, limit }: UpcomingEventFilter,
): Promise<CommunityEvent[]> {
  let query = selectEvents(database, actor).where('endsAt', '>', actor.now);
  if (!shouldIncludeCanceled) {
    query = query.where('canceledAt', 'is', null);
  }
  if (shouldExcludeOwnerOnly) {
    query = query.where('isOwnerOnly', '=', false);
  }
  if (status !== 'any') {
    query = query.where('published', '=', status === 'scheduled');
  }
  if (withinDayCount !== undefined) {
    const startDate = sql`(starts_at at time zone (select time_zone from communities where id = ${actor.communityId}))::date`;
    query = query.where(startDate, '<=', addCalendarDays(actor.today, withinDayCount));
  }
  return query
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit ?? null)
    .execute();
}

export function getEvent(database: Database, member: Member, eventId: string): Promise<EventDetail> {
  return selectVisibleEvents(database, member)
    .select('description')
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Reads in a second statement, whose snapshot includes the answers committed while it waited for the lock. */
export async function lockEvent(
  transaction: Transaction,
  member: Member,
  eventId: string,
): Promise<EventDetail> {
  await transaction
    .selectFrom('events')
    .select('id')
    .where('communityId', '=', member.communityId)
    .where('id', '=', eventId)
    .forUpdate()
    .execute();
  return getEvent(transaction, member, eventId);
}
