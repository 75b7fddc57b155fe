import { formatEventEnd, formatInstant, type CommunityEvent } from '@hoa/contract';
import type { Member } from '../../context';
import type { Transaction } from '../../db/connection';
import type { JobQueue } from '../../jobs/job-queue';
import { enqueueNotification } from '../notifications';

function describeChange(event: CommunityEvent, timeZone: string): { title: string; body: string } {
  const date = formatInstant(event.start, timeZone, 'weekday');
  if (event.status === 'canceled') {
    return { title: `Canceled: ${event.title}`, body: `The board canceled this event, planned for ${date}.` };
  }
  const times = `${formatInstant(event.start, timeZone, 'time')} to ${formatEventEnd(event, timeZone)}`;
  const location = event.location === '' ? '' : ` (${event.location})`;
  return { title: `Changed: ${event.title}`, body: `It is now on ${date}, ${times}${location}.` };
}

/** Notifies the users who answered yes that `event` was canceled, or has a new time or location. */
export async function notifyAttendees(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  event: CommunityEvent,
): Promise<void> {
  const attendees = await transaction
    .selectFrom('rsvps')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('answer', '=', 'yes')
    .execute();
  const { title, body } = describeChange(event, member.timeZone);
  await enqueueNotification(transaction, jobQueue, {
    communityId: member.communityId,
    kind: 'event',
    refId: event.id,
    audience: { type: 'users', userIds: attendees.map(({ userId }) => userId) },
    excludedUserId: member.userId,
    push: { title, body },
    email: { subject: title, heading: title, paragraphs: [body] },
  });
}
