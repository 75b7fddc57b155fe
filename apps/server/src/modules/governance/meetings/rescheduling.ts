import {
  describeQuorum,
  endpoints,
  formatInstant,
  formatMeetingTitle,
  getCalendarDate,
  isOwnerMeeting,
  QUORUM_REQUIRED_MESSAGE,
  type EndpointRequest,
  type Instant,
  type Meeting,
  type Quorum,
} from '@hoa/contract';
import type { Selectable } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { Meetings } from '../../../db/schema';
import { ConflictError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { listOpenOwnerships } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { setMatterStatus } from '../../platform/letters';
import { enqueueNotification } from '../../platform/notifications';
import { postponeMeetingElections, setDraftWeighting } from '../elections';
import { cancelMeetingEvent, saveMeetingEvent } from '../events';
import {
  clearCheckIns,
  formatVotingTime,
  freezeRoll,
  listMeetingDetails,
  lockMeetingRoll,
  notifyAllVoters,
  recordRollEvent,
  setRollWeighting,
  transferSoldVoters,
} from '../voter-rolls';
import { lockDraftMeeting } from './locking';
import { getMeeting } from './queries';

// What editing, adjourning or deleting a meeting does to its notice, event, roll and elections.

type StoredMeeting = Selectable<Meetings>;

/** A transaction that holds the lock of the meeting. */
interface MeetingScope {
  transaction: Transaction;
  jobQueue: JobQueue;
  member: Member;
}

function assertEditKeepsVoting(
  previous: Meeting,
  meeting: StoredMeeting,
  { now, today, timeZone }: Member,
): void {
  const { quorum, elections } = previous;
  if (!isOwnerMeeting(meeting) && (quorum !== null || elections.length > 0)) {
    throw new ConflictError(
      'meeting_has_voting',
      "This meeting has a voter list or a vote, so it can't become a board meeting.",
      'type',
    );
  }
  // A meeting that has begun lets the board close its elections early.
  if (previous.date > now && meeting.date <= now && elections.some(({ status }) => status === 'open')) {
    throw new ValidationError({
      date: "Voting is open, so the meeting can't move to a time that has passed.",
    });
  }
  if (quorum !== null && meeting.quorumPercent === null) {
    throw new ValidationError({ quorumPercent: QUORUM_REQUIRED_MESSAGE });
  }
  if (
    quorum !== null &&
    quorum.inPersonCount + quorum.proxyCount > 0 &&
    getCalendarDate(meeting.date, timeZone) > today
  ) {
    throw new ConflictError(
      'meeting_has_check_ins',
      'People have checked in. Adjourn the meeting instead, or undo their check-ins.',
      'date',
    );
  }
}

/** Call it after updating the row of `meeting`, which was `previous`. It throws if the edit is not allowed. */
export async function applyMeetingEdit(
  { transaction, jobQueue, member }: MeetingScope,
  previous: Meeting,
  meeting: StoredMeeting,
): Promise<void> {
  const { id: meetingId, date, quorumPercent, voteWeighting } = meeting;
  assertEditKeepsVoting(previous, meeting, member);
  if (previous.notice !== null) {
    await saveMeetingEvent(transaction, jobQueue, member, meeting);
  }
  const move = { meetingId, previousDate: previous.date, date };
  await postponeMeetingElections(transaction, jobQueue, member, { ...move, statuses: ['draft', 'open'] });
  await setDraftWeighting(transaction, meetingId, voteWeighting);
  const rollScope = await lockMeetingRoll(transaction, jobQueue, member, meetingId);
  if (rollScope === undefined) {
    return;
  }
  if (voteWeighting !== previous.voteWeighting) {
    await setRollWeighting(rollScope, voteWeighting);
  }
  if (date !== previous.date) {
    await recordRollEvent(
      rollScope,
      `Moved the meeting to ${formatInstant(date, member.timeZone, 'dateTime')}`,
    );
  }
  if (quorumPercent !== previous.quorumPercent) {
    await recordRollEvent(
      rollScope,
      `Changed the quorum from ${previous.quorumPercent}% to ${quorumPercent}%`,
    );
  }
  await transferSoldVoters(rollScope);
}

function getAdjournableQuorum({ quorum, date }: Meeting, newDate: Instant, now: Instant): Quorum {
  if (quorum === null || date > now) {
    throw new ConflictError(
      'meeting_not_adjournable',
      "Only an owners' meeting that has begun can be adjourned. Change its date instead.",
    );
  }
  if (quorum.hasQuorum) {
    throw new ConflictError(
      'meeting_has_quorum',
      "This meeting has its quorum, so it doesn't need a new date.",
    );
  }
  if (newDate <= now) {
    throw new ValidationError({ date: 'This time has passed. Choose a later one.' });
  }
  return quorum;
}

/** Keeps the roll, the proxies and the ballots. A repeat changes nothing. */
export function adjournMeeting(
  { database, jobQueue }: Context,
  member: Member,
  meetingId: string,
  { date, location }: EndpointRequest<typeof endpoints.adjournMeeting>,
): Promise<void> {
  const { communityId, now, timeZone } = member;
  return database.transaction().execute(async (transaction) => {
    const { date: previousDate } = await lockDraftMeeting(transaction, member, meetingId);
    if (date === previousDate) {
      return;
    }
    const previous = await getMeeting(transaction, member, meetingId);
    const quorumSummary = describeQuorum(getAdjournableQuorum(previous, date, now));
    const meeting = { ...previous, date, location: location ?? previous.location };
    await transaction.updateTable('meetings').set({ date, location }).where('id', '=', meetingId).execute();
    await transaction
      .insertInto('meetingAdjournments')
      .values({ communityId, meetingId, previousDate, quorumSummary, createdAt: now })
      .execute();
    await saveMeetingEvent(transaction, jobQueue, member, meeting);
    const scope = await freezeRoll(transaction, jobQueue, member, {
      meetingId,
      voteWeighting: meeting.voteWeighting,
    });
    await clearCheckIns(scope);
    await recordRollEvent(
      scope,
      `Adjourned the meeting to ${formatInstant(date, timeZone, 'dateTime')}, for lack of a quorum`,
    );
    await postponeMeetingElections(transaction, jobQueue, member, {
      meetingId,
      previousDate,
      date,
      statuses: ['draft', 'open', 'ended'],
    });
    await transferSoldVoters(scope);
    await notifyAllVoters(scope, {
      kind: 'meeting',
      refId: meetingId,
      title: formatMeetingTitle(meeting, timeZone),
      heading: 'The meeting has a new date',
      paragraphs: [
        'Too few homes took part, so the meeting was adjourned. A proxy or ballot that you already gave still counts.',
      ],
      details: listMeetingDetails(meeting, timeZone),
      linkLabel: scope.roll.allowsProxies ? 'Name or change your proxy' : undefined,
    });
  });
}

/** Takes the notices that were never mailed out of To mail. */
export function closeNoticeLetters(
  transaction: Transaction,
  { communityId }: Member,
  meetingId: string,
): Promise<void> {
  return setMatterStatus(transaction, { communityId, kind: 'meeting_notice', matterId: meetingId }, 'closed');
}

/** Call it before deleting `meeting`. If its notice is out and it is still ahead, the owners are told. */
export async function cancelMeeting(
  { transaction, jobQueue, member }: MeetingScope,
  meeting: Meeting,
): Promise<void> {
  const { communityId, timeZone } = member;
  const title = formatMeetingTitle(meeting, timeZone);
  if (meeting.elections.some(({ status }) => status !== 'draft' && status !== 'canceled')) {
    throw new ConflictError(
      'meeting_has_voting',
      "This meeting has a vote that was opened and not canceled, so it can't be deleted.",
    );
  }
  if (meeting.notice === null) {
    return;
  }
  await cancelMeetingEvent(transaction, member, meeting.id);
  await closeNoticeLetters(transaction, member, meeting.id);
  await recordAuditEvent(transaction, member, 'notices', `Deleted “${title}” after its notice was sent`);
  if (meeting.date > member.now) {
    const ownerships = await listOpenOwnerships(transaction, communityId);
    const text = `The board canceled the meeting that was planned for ${formatVotingTime(meeting.date, timeZone)}.`;
    await enqueueNotification(transaction, jobQueue, {
      communityId,
      kind: 'meeting',
      refId: meeting.id,
      audience: { type: 'ownerships', ownershipIds: ownerships.map(({ ownershipId }) => ownershipId) },
      excludedUserId: member.userId,
      push: { title: `Canceled: ${title}`, body: text },
      email: { subject: `Canceled: ${title}`, heading: 'The meeting is canceled', paragraphs: [text] },
    });
  }
}
