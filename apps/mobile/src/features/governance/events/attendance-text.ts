import { formatCount, formatNumber, type CommunityEvent } from '@hoa/contract';

export function describeAttendance({ status, attendeeCount, capacity }: CommunityEvent): string {
  const count = formatNumber(attendeeCount);
  if (status === 'draft') {
    return `Room for ${capacity === null ? 'everyone' : formatNumber(capacity)}`;
  }
  if (status === 'ended' || status === 'canceled') {
    return attendeeCount === 0 ? 'Nobody signed up' : `${count} signed up`;
  }
  if (capacity !== null) {
    return `${count} of ${formatNumber(capacity)} going`;
  }
  return attendeeCount === 0 ? 'Nobody has signed up yet' : `${count} going`;
}

export function describeRemainingCapacity({
  status,
  capacity,
  attendeeCount,
}: CommunityEvent): string | undefined {
  if (status !== 'scheduled' || capacity === null) {
    return undefined;
  }
  return attendeeCount < capacity ? `${formatCount(capacity - attendeeCount, 'spot')} left` : 'No spots left';
}
