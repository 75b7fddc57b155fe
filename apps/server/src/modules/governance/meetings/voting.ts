import {
  describeQuorum,
  formatInstant,
  isOwnerMeeting,
  type Instant,
  type Meeting,
  type PublicMinutes,
} from '@hoa/contract';
import type { Actor, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listMeetingElections, listMeetingResults } from '../elections';
import { findMeetingQuorum, findMeetingRollId, getRoll } from '../voter-rolls';

// What a meeting shows of its notice, roll and elections.

type MeetingVoting = Pick<Meeting, 'notice' | 'rollId' | 'quorum' | 'allowsProxies' | 'elections'>;

type ScheduledMeeting = Pick<Meeting, 'id' | 'title' | 'type' | 'date' | 'location'>;
export type UpcomingMeeting = ScheduledMeeting & MeetingVoting;

async function findNotice(database: Database, meeting: ScheduledMeeting): Promise<Meeting['notice']> {
  const notice = await database
    .selectFrom('meetingNotices')
    .selectAll()
    .where('meetingId', '=', meeting.id)
    .executeTakeFirst();
  if (notice === undefined) {
    return null;
  }
  const isOutdated =
    notice.type !== meeting.type || notice.date !== meeting.date || notice.location !== meeting.location;
  return { sentAt: notice.sentAt, isOutdated };
}

export async function getMeetingVoting(
  database: Database,
  actor: Actor,
  meeting: ScheduledMeeting,
): Promise<MeetingVoting> {
  const rollId = await findMeetingRollId(database, actor.communityId, meeting.id);
  const roll = rollId === undefined ? null : await getRoll(database, actor.communityId, rollId);
  return {
    notice: await findNotice(database, meeting),
    rollId: rollId ?? null,
    quorum: roll && (await findMeetingQuorum(database, roll)),
    allowsProxies: roll?.allowsProxies ?? false,
    elections: isOwnerMeeting(meeting) ? await listMeetingElections(database, actor, meeting.id) : [],
  };
}

/** Lists the owners' meetings from `start` until `end` whose minutes are not published. */
export async function listOwnerMeetings(
  database: Database,
  actor: Actor,
  { start, end }: { start: Instant; end: Instant },
): Promise<UpcomingMeeting[]> {
  const meetings = await database
    .selectFrom('meetings')
    .select(['id', 'title', 'type', 'date', 'location'])
    .where('communityId', '=', actor.communityId)
    .where('date', '>=', start)
    .where('date', '<', end)
    .where('type', '!=', 'board')
    .where('documentId', 'is', null)
    .orderBy('date')
    .execute();
  return Promise.all(
    meetings.map(async (meeting) => ({ ...meeting, ...(await getMeetingVoting(database, actor, meeting)) })),
  );
}

export async function getVotingMinutes(
  database: Database,
  member: Member,
  { id: meetingId, quorum }: Meeting,
): Promise<Pick<PublicMinutes, 'quorumSummary' | 'elections'>> {
  if (quorum === null) {
    return { quorumSummary: null, elections: [] };
  }
  const adjournments = await database
    .selectFrom('meetingAdjournments')
    .select(['previousDate', 'quorumSummary'])
    .where('meetingId', '=', meetingId)
    .orderBy('previousDate')
    .execute();
  const adjournmentLines = adjournments.map(
    ({ previousDate, quorumSummary }) =>
      `The meeting was adjourned from ${formatInstant(previousDate, member.timeZone, 'long')}, when ${quorumSummary}`,
  );
  const meetingSummary = describeQuorum(quorum);
  const elections = await listMeetingResults(database, member, meetingId);
  return {
    quorumSummary: [meetingSummary, ...adjournmentLines].join('\n'),
    elections: elections.map(({ result, ...election }) => ({
      ...election,
      result:
        result?.quorumSummary === meetingSummary
          ? { ...result, quorumSummary: "Its quorum was the meeting's." }
          : result,
    })),
  };
}
