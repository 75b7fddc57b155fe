import type { CommunityEvent, EventStatus } from '@hoa/contract';
import { ConflictError } from '../../../errors';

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
