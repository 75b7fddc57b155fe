import { formatInstant, formatMeetingTitle, getZonedInstant, type MinutesApproval } from '@hoa/contract';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { Meetings } from '../../../db/schema';
import { ConflictError } from '../../../errors';
import type { OpenItem } from './agenda-sources';

// An approval is a passed motion of a later meeting. It is stored nowhere else, so published minutes never change.

/** How many earlier meetings are searched for one at which something was recorded. */
const RECENT_MEETING_COUNT = 24;

/** Owners see an approval, so a confidential motion is none. */
const isApproval = sql`result = 'passed' and not is_confidential`;

/** The approval of the enclosing query's `meetings` row. A motion counts from the day of its meeting. */
export function selectApproval({ timeZone, today }: Member): RawBuilder<MinutesApproval | null> {
  const approvedOn = sql`(approving.date at time zone ${timeZone})::date`;
  return sql`(
    select json_build_object('approvedOn', ${approvedOn}, 'isCorrectedSince', exists (
      select from withdrawn_minutes where meeting_id = meetings.id and created_at > approving.date
    ))
    from motions join meetings as approving on approving.id = motions.meeting_id
    where minutes_meeting_id = meetings.id and ${isApproval} and ${approvedOn} <= ${today}
    order by approving.date desc limit 1
  )`;
}

export async function findDocumentApproval(
  database: Database,
  member: Member,
  documentId: string,
): Promise<MinutesApproval | undefined> {
  const meeting = await database
    .selectFrom('meetings')
    .select(selectApproval(member).as('approval'))
    .where((builder) => builder.and({ communityId: member.communityId, documentId }))
    .executeTakeFirst();
  return meeting?.approval ?? undefined;
}

/** Throws unless `minutesMeetingId` precedes `meeting`, and keeps it from being deleted until the transaction ends. */
export async function assertEarlierMeeting(
  transaction: Transaction,
  meeting: Selectable<Meetings>,
  minutesMeetingId: string,
): Promise<void> {
  await transaction
    .selectFrom('meetings')
    .select('id')
    .where((builder) => builder.and({ communityId: meeting.communityId, id: minutesMeetingId }))
    .where('date', '<', meeting.date)
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError(
          'minutes_not_earlier',
          'The meeting of those minutes was deleted or moved to a later date.',
        ),
    );
}

/**
 * Proposes the unapproved minutes of the last meeting, and those whose approval failed or was tabled there.
 * The board approves its own minutes, and the owners theirs. A past meeting at which nothing was recorded is skipped.
 */
export async function listApprovalItems(
  database: Database,
  { communityId, timeZone, today }: Member,
  { id: meetingId, type, date }: Selectable<Meetings>,
): Promise<OpenItem[]> {
  const lastMeetingId = sql`(
    select id from (
      select * from meetings
      where community_id = ${communityId} and date < ${date} and (type = 'board') = ${type === 'board'}
      order by date desc limit ${RECENT_MEETING_COUNT}
    ) as meetings
    where date >= ${getZonedInstant(today, '00:00', timeZone)} or document_id is not null or minutes_text <> ''
      or exists (select from motions where meeting_id = meetings.id)
    order by date desc limit 1
  )`;
  const meetings = await database
    .selectFrom('meetings')
    .select(['id', 'title', 'type', 'date'])
    .where(
      sql<SqlBool>`id in (${lastMeetingId} union select minutes_meeting_id from motions where meeting_id = ${lastMeetingId})`,
    )
    .where(
      sql<SqlBool>`not exists (
        select from motions where minutes_meeting_id = meetings.id and ${isApproval} and meeting_id <> ${meetingId}
      )`,
    )
    .orderBy('date')
    .execute();
  return meetings.map((meeting) => ({
    kind: 'previous_minutes',
    refId: meeting.id,
    ownershipId: null,
    summary: `Approve the minutes of ${formatInstant(meeting.date, timeZone, 'long')}`,
    detail: formatMeetingTitle(meeting, timeZone),
    isConfidential: false,
    isAlwaysConfidential: false,
  }));
}
