import {
  canViewBoardRecords,
  countDaysBetween,
  formatCount,
  formatUnitName,
  getCalendarDate,
  joinDetails,
  OPEN_REQUEST_STATUSES,
  type RequestListItem,
  type RequestSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeItems, isRejected, type RequestItem } from '../../outbox/items';
import { useUnsentItems } from '../../outbox/use-outbox';
import { useMembership } from '../../session/contexts';
import type { BadgeProps } from '../../ui';
import type { Photo } from '../photos/photo';
import { useRecordPhotos } from '../photos/use-record-photos';
import { BadgeRow } from '../rows/BadgeRow';
import { useRelativeTime } from '../rows/relative-time';
import { getQueuedBadge, useQueuedDetail } from './queued-requests';
import { getRequestStatusBadge, REQUEST_CATEGORY_ICONS } from './request-appearance';

/** Returns the latest update, or the unit and age for someone who sees several units. */
function useRequestSubtitle({ status, unitLabel, createdAt, updatedAt }: RequestSummary): string {
  const membership = useMembership();
  const { units, timeZone, today } = membership;
  const formatTime = useRelativeTime();
  if (!canViewBoardRecords(membership) && units.length === 1) {
    return `Updated ${formatTime(updatedAt)}`;
  }
  const ageDays = countDaysBetween(getCalendarDate(createdAt, timeZone), today);
  const isWaiting = OPEN_REQUEST_STATUSES.includes(status) && ageDays > 0;
  return joinDetails([
    unitLabel === null ? 'No unit' : formatUnitName(unitLabel),
    isWaiting ? `open ${formatCount(ageDays, 'day')}` : formatTime(updatedAt),
  ]);
}

interface RequestRowProps {
  request: RequestSummary;
  photo: Photo | undefined;
  subtitle: string;
  badge: BadgeProps;
}

function RequestRow({ request, ...rowProps }: RequestRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <BadgeRow
      icon={REQUEST_CATEGORY_ICONS[request.category]}
      title={request.title}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
      {...rowProps}
    />
  );
}

/** A component of its own, so that upload progress renders only the rows of queued requests. */
function QueuedRequestRow({ request, item }: { request: RequestListItem; item: RequestItem }): ReactNode {
  const [photo] = useRecordPhotos(request);
  return (
    <RequestRow
      request={request}
      photo={photo}
      subtitle={useQueuedDetail(item)}
      badge={getQueuedBadge(item)}
    />
  );
}

/** A request with its status, and what of it is still in the outbox. */
export function RequestListRow({ request }: { request: RequestListItem }): ReactNode {
  const subtitle = useRequestSubtitle(request);
  const unsentItems = useUnsentItems(request.id);
  const requestItem = unsentItems.find((item) => item.type === 'request');
  if (requestItem !== undefined) {
    return <QueuedRequestRow request={request} item={requestItem} />;
  }
  const queuedItems = unsentItems.filter((item) => !isRejected(item));
  return (
    <RequestRow
      request={request}
      photo={request.photos[0]}
      subtitle={queuedItems.length > 0 ? `${describeItems(queuedItems)} queued` : subtitle}
      badge={getRequestStatusBadge(request)}
    />
  );
}
