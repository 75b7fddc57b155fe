import type { RequestSummary } from '@hoa/contract';
import type { ReactNode } from 'react';
import { RequestRow } from './RequestRow';
import { describeItems, isRejected, type RequestItem } from '../outbox/items';
import { getQueuedBadge, useQueuedDetail, useUnsentItems } from './queued-requests';

function QueuedRequestRow({ request, item }: { request: RequestSummary; item: RequestItem }): ReactNode {
  return <RequestRow request={request} subtitle={useQueuedDetail(item)} badge={getQueuedBadge(item)} />;
}

/** A `RequestRow` that also shows what is still in the outbox. */
export function RequestListRow({ request }: { request: RequestSummary }): ReactNode {
  const unsentItems = useUnsentItems(request.id);
  const requestItem = unsentItems.find((item) => item.type === 'request');
  if (requestItem !== undefined) {
    return <QueuedRequestRow request={request} item={requestItem} />;
  }
  const queuedItems = unsentItems.filter((item) => !isRejected(item));
  return (
    <RequestRow
      request={request}
      subtitle={queuedItems.length > 0 ? `${describeItems(queuedItems)} queued` : undefined}
    />
  );
}
