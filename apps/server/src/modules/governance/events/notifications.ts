import { formatEventEnd, formatInstant, type CommunityEvent } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { enqueueNotification, type Notification } from '../../platform/notifications';

type NotificationContent = Pick<Notification, 'push' | 'email'>;

function describeCancellation(event: CommunityEvent, timeZone: string): NotificationContent {
  const title = `Canceled: ${event.title}`;
  const body = `The board canceled this event, planned for ${formatInstant(event.start, timeZone, 'weekday')}.`;
  return {
    push: { title, body },
    email: { subject: title, heading: `${event.title} is canceled`, paragraphs: [body] },
  };
}

function describeChange(event: CommunityEvent, timeZone: string): NotificationContent {
  const title = `Changed: ${event.title}`;
  const date = formatInstant(event.start, timeZone, 'weekday');
  const times = `${formatInstant(event.start, timeZone, 'time')} to ${formatEventEnd(event, timeZone)}`;
  const location = event.location === '' ? '' : ` (${event.location})`;
  const details = [
    { label: 'Date', value: date },
    { label: 'Time', value: times },
    { label: 'Where', value: event.location },
  ];
  return {
    push: { title, body: `It is now on ${date}, ${times}${location}.` },
    email: {
      subject: title,
      heading: `${event.title} has changed`,
      paragraphs: ["You said you're going, so here are the new details."],
      details: details.filter(({ value }) => value !== ''),
    },
  };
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
  const describeEvent = event.status === 'canceled' ? describeCancellation : describeChange;
  await enqueueNotification(transaction, jobQueue, {
    communityId: member.communityId,
    kind: 'event',
    refId: event.id,
    audience: { type: 'users', userIds: attendees.map(({ userId }) => userId) },
    excludedUserId: member.userId,
    ...describeEvent(event, member.timeZone),
  });
}
