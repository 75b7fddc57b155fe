import { endpoints, type Meeting } from '@hoa/contract';
import { useEndpointQuery } from '../../../api/hooks';
import { hasData, type Query } from '../../../api/query-state';
import { isMeetingChange, type MeetingChange, type OutboxItem } from '../../../outbox/items';
import { applyMeetingChange } from '../../../outbox/meeting-changes';
import { useOutboxQueue, useUnsentItems } from '../../../outbox/use-outbox';
import { useServices } from '../../../services';

/** Returns the saved meeting with this phone's unsent changes. Published minutes are shown as they were published. */
export function useMeeting(meetingId: string): Query<Meeting> {
  const query = useEndpointQuery(endpoints.getMeeting, { meetingId });
  const changes = useUnsentItems(meetingId).filter(isMeetingChange);
  if (!hasData(query) || query.data.status === 'published') {
    return query;
  }
  return { ...query, data: changes.reduce(applyMeetingChange, query.data) };
}

/** What an editor supplies of each type of `Change`. */
type ChangeFields<Change> = Change extends MeetingChange
  ? Omit<Change, Exclude<keyof OutboxItem, 'type'>>
  : never;

/** Returns a function that stores a change on the phone. The outbox sends it. */
export function useMeetingChangeQueue(meetingId: string): (change: ChangeFields<MeetingChange>) => void {
  const { generateId } = useServices();
  const { buildCommonFields, enqueueItems } = useOutboxQueue();
  return (change) =>
    enqueueItems([
      { ...buildCommonFields({ id: meetingId, title: 'Minutes' }), id: generateId(), ...change },
    ]);
}
