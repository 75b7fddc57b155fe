import { endpoints, joinDetails, REQUEST_CATEGORY_LABELS, type RequestDetail } from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpointQuery } from '../../api/hooks';
import type { Query } from '../../api/query-state';
import { PhotoRecordSkeleton } from '../../components/photos/PhotoRecordSkeleton';
import { buildQueuedRequest, getQueuedBadge } from '../../components/queued-requests';
import { RejectedItems } from '../../components/RejectedItems';
import { getRequestStatusBadge } from '../../components/request-appearance';
import { QueryScreen } from '../../components/screens/QueryScreen';
import type { ScreenProps } from '../../navigation/stack';
import { useUnsentItems } from '../../outbox/use-outbox';
import { Badge, spacing, Text, TitleBlock } from '../../ui';
import { BoardRequestRows } from './BoardRequestRows';
import { CommentComposer } from './CommentComposer';
import { RequestComments } from './RequestComments';
import { RequestMenu } from './RequestMenu';
import { RequestPhotos } from './RequestPhotos';
import { RequestTimeline } from './RequestTimeline';
import { ResolutionPrompt } from './ResolutionPrompt';
import { StatusButton } from './StatusButton';

/** Reads the request from the outbox until the server has it. */
function useRequest(requestId: string): Query<RequestDetail> {
  const queuedItem = useUnsentItems(requestId).find((item) => item.type === 'request');
  const query = useEndpointQuery(endpoints.getRequest, queuedItem ? null : { requestId });
  if (queuedItem === undefined) {
    return query;
  }
  return {
    ...query,
    status: 'ready',
    data: buildQueuedRequest(queuedItem),
    savedAtMs: Date.parse(queuedItem.queuedAt),
  };
}

function RequestContent({ request }: { request: RequestDetail }): ReactNode {
  const unsentItems = useUnsentItems(request.id);
  const queuedItem = unsentItems.find((item) => item.type === 'request');
  const badge = queuedItem ? getQueuedBadge(queuedItem) : getRequestStatusBadge(request.status);
  return (
    <>
      <RejectedItems items={unsentItems} />
      <TitleBlock
        title={request.title}
        subtitle={joinDetails([REQUEST_CATEGORY_LABELS[request.category], request.location])}
        badge={<Badge {...badge} />}
      />
      {request.closesAt !== null && <ResolutionPrompt request={request} closesAt={request.closesAt} />}
      {request.description !== '' && (
        <Text selectable style={styles.description}>
          {request.description}
        </Text>
      )}
      <RequestPhotos request={request} />
      <RequestTimeline request={request} queuedItem={queuedItem} />
      {queuedItem === undefined && (
        <>
          <RequestMenu request={request} />
          <StatusButton request={request} />
          <BoardRequestRows request={request} />
        </>
      )}
      <RequestComments request={request} />
    </>
  );
}

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const query = useRequest(route.params.requestId);
  return (
    <QueryScreen
      query={query}
      subject="this request"
      skeleton={<PhotoRecordSkeleton />}
      renderFooter={(request) => <CommentComposer request={request} />}
    >
      {(request) => <RequestContent request={request} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: spacing.xs } });
