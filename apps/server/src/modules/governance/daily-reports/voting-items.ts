import {
  addCalendarDays,
  countDaysBetween,
  formatInstant,
  formatMeetingTitle,
  formatQuorumHeadline,
  getCalendarDate,
  getZonedInstant,
  joinDetails,
  type ElectionSummary,
  type Instant,
} from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { listElectionsAwaitingResult } from '../elections';
import { listOwnerMeetings, type UpcomingMeeting } from '../meetings';
import type { ReportItem } from './item-builders';

/** A week before the usual notice period begins. */
const NOTICE_LEAD_DAYS = 21;
const QUORUM_LEAD_DAYS = 7;

/** Returns undefined while the meeting needs nothing from the board. */
function describeMeetingTask(
  { notice, quorum, date }: UpcomingMeeting,
  leadDays: number,
  now: Instant,
): string | undefined {
  if (date > now && notice?.isOutdated !== false) {
    return notice === null ? 'Send the notice' : 'Send a new notice';
  }
  return quorum !== null && leadDays <= QUORUM_LEAD_DAYS ? formatQuorumHeadline(quorum) : undefined;
}

function buildMeetingItems(meeting: UpcomingMeeting, { now, today }: Actor, timeZone: string): ReportItem[] {
  const leadDays = countDaysBetween(today, getCalendarDate(meeting.date, timeZone));
  const task = describeMeetingTask(meeting, leadDays, now);
  if (task === undefined) {
    return [];
  }
  const day = leadDays === 0 ? 'Today' : formatInstant(meeting.date, timeZone, 'short');
  const title = formatMeetingTitle(meeting, timeZone);
  // Within the last week, sending the notice does not finish the item: the quorum takes its place.
  const recordStatus = leadDays <= QUORUM_LEAD_DAYS ? 'quorum' : 'notice';
  return [
    { kind: 'meeting', refId: meeting.id, recordStatus, title, detail: joinDetails([day, task]), ageDays: 0 },
  ];
}

function buildElectionItem(election: ElectionSummary, { today }: Actor, timeZone: string): ReportItem {
  return {
    kind: 'election',
    refId: election.id,
    title: election.title,
    detail: election.status === 'counting' ? 'Finish the paper count' : 'Voting has ended',
    ageDays: countDaysBetween(getCalendarDate(election.closesAt, timeZone), today),
  };
}

/** Lists the owners' meetings that need their notice or their quorum, and the elections that wait for a result. */
export async function listVotingItems(
  database: Database,
  actor: Actor,
  timeZone: string,
): Promise<ReportItem[]> {
  const start = getZonedInstant(actor.today, '00:00', timeZone);
  const end = getZonedInstant(addCalendarDays(actor.today, NOTICE_LEAD_DAYS + 1), '00:00', timeZone);
  const [meetings, elections] = await Promise.all([
    listOwnerMeetings(database, actor, { start, end }),
    listElectionsAwaitingResult(database, actor),
  ]);
  return [
    ...meetings.flatMap((meeting) => buildMeetingItems(meeting, actor, timeZone)),
    ...elections.map((election) => buildElectionItem(election, actor, timeZone)),
  ];
}
