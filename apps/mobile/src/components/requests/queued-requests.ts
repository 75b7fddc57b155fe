import type { RequestDetail, RequestSummary } from '@hoa/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { isRejected, type OutboxItem, type RequestItem } from '../../outbox/items';
import { getQueueName } from '../../outbox/outbox-sender';
import { useOutboxItems, useSenderStates } from '../../outbox/use-outbox';
import { useIsOnline } from '../../services';
import { useMembership } from '../../session/contexts';
import type { BadgeProps } from '../../ui';

/** Presents `item` like a request from the server, so that the same components show both. */
export function buildQueuedRequest(item: RequestItem): RequestDetail {
  const { id, unitId, category, location, description, queuedAt } = item;
  return {
    id,
    unitId,
    category,
    location,
    description,
    title: item.recordTitle,
    status: 'submitted',
    isDeclined: false,
    isMine: true,
    isRequester: true,
    isFromTenant: false,
    createdAt: queuedAt,
    updatedAt: queuedAt,
    unitLabel: null,
    assignee: null,
    closesAt: null,
    revision: 0,
    photos: [],
    timeline: [],
    comments: [],
  };
}

/** Returns the community's requests in the outbox, newest first, except those among `listedRequests`. */
export function useQueuedRequests(listedRequests: RequestSummary[]): RequestDetail[] {
  const { communityId } = useMembership();
  // After a lost response, a request is both in the outbox and in the server's list.
  return useOutboxItems()
    .filter((item) => item.type === 'request')
    .filter((item) => item.communityId === communityId && !listedRequests.some(({ id }) => id === item.id))
    .map(buildQueuedRequest)
    .reverse();
}

export function getQueuedBadge(item: OutboxItem): BadgeProps {
  return isRejected(item)
    ? { label: 'Not sent', tone: 'danger', icon: CircleAlert }
    : { label: 'Queued', tone: 'neutral', icon: Clock };
}

/** Says what `item` is waiting for. */
export function useQueuedDetail(item: OutboxItem): string {
  const isOnline = useIsOnline();
  const { status } = useSenderStates()[getQueueName(item)];
  if (isRejected(item)) {
    return 'Retry or discard it';
  }
  if (!isOnline) {
    return 'Sends when online';
  }
  return status === 'sending' ? 'Sending…' : 'Trying again soon';
}
