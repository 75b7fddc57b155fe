import {
  formatInstant,
  formatRecentDate,
  getCalendarDate,
  REQUEST_EVENT_LABELS,
  REQUEST_STATUS_LABELS,
  type Membership,
  type RequestDetail,
  type RequestEvent,
  type RequestStatus,
  type RequestStatusChange,
} from '@hoa/contract';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import HardHat from 'lucide-react-native/icons/hard-hat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Timeline, type TimelineStep } from '../../../components/details/Timeline';
import { getQueuedBadge, useQueuedDetail } from '../../../components/requests/queued-requests';
import type { RequestItem } from '../../../outbox/items';
import { useMembership } from '../../../session/contexts';

const MARKERS_BY_EVENT: Partial<Record<RequestEvent, Pick<TimelineStep, 'icon' | 'tone'>>> = {
  start: { icon: Wrench, tone: 'info' },
  reopen: { icon: RotateCcw, tone: 'info' },
  undo_resolve: { icon: RotateCcw, tone: 'info' },
  undo_close: { icon: RotateCcw, tone: 'info' },
  assign: { icon: HardHat, tone: 'info' },
  unassign: { icon: HardHat, tone: 'neutral' },
  decline: { icon: Ban, tone: 'neutral' },
  confirm: { icon: Archive, tone: 'neutral' },
  expire: { icon: Archive, tone: 'neutral' },
  withdraw: { icon: Undo2, tone: 'neutral' },
  close_duplicate: { icon: Copy, tone: 'neutral' },
};

const UPCOMING_STATUSES: Record<RequestStatus | 'queued', RequestStatus[]> = {
  queued: ['submitted', 'in_progress', 'resolved'],
  submitted: ['in_progress', 'resolved'],
  in_progress: ['resolved'],
  resolved: [],
  closed: [],
};

function buildUpcomingSteps(currentStatus: RequestStatus | 'queued'): TimelineStep[] {
  return UPCOMING_STATUSES[currentStatus].map((status) => ({
    key: status,
    title: REQUEST_STATUS_LABELS[status],
    isUpcoming: true,
  }));
}

function describeAuthorship(
  { createdAt, authorName, isMine }: RequestStatusChange,
  { timeZone, today }: Membership,
): string {
  const date = formatRecentDate(getCalendarDate(createdAt, timeZone), today);
  const dateTime = `${date}, ${formatInstant(createdAt, timeZone, 'time')}`;
  return authorName === null ? dateTime : `${dateTime} · by ${isMine ? 'you' : authorName}`;
}

function buildPastSteps({ timeline, isDeclined }: RequestDetail, membership: Membership): TimelineStep[] {
  // `DeclineBanner` already shows the reason of this change.
  const currentDecline = isDeclined ? timeline.at(-1) : undefined;
  return timeline.map((change, index) => ({
    ...MARKERS_BY_EVENT[change.event],
    key: String(index),
    title: REQUEST_EVENT_LABELS[change.event],
    detail: [
      describeAuthorship(change, membership),
      change !== currentDecline && change.reason,
      change.assignee,
    ]
      .filter(Boolean)
      .join('\n'),
  }));
}

function QueuedTimeline({ item }: { item: RequestItem }): ReactNode {
  const { icon, tone } = getQueuedBadge(item);
  const step = { key: 'queued', title: 'Saved on this phone', detail: useQueuedDetail(item), icon, tone };
  return <Timeline steps={[step, ...buildUpcomingSteps('queued')]} />;
}

interface RequestTimelineProps {
  request: RequestDetail;
  queuedItem: RequestItem | undefined;
}

export function RequestTimeline({ request, queuedItem }: RequestTimelineProps): ReactNode {
  const membership = useMembership();
  if (queuedItem !== undefined) {
    return <QueuedTimeline item={queuedItem} />;
  }
  return <Timeline steps={[...buildPastSteps(request, membership), ...buildUpcomingSteps(request.status)]} />;
}
