import { endpoints, joinDetails, REQUEST_CATEGORY_LABELS, type RequestDetail } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpointQuery } from '../../api/hooks';
import type { Query } from '../../api/query-state';
import { buildQueuedRequest, getQueuedBadge, useUnsentItems } from '../../components/queued-requests';
import { getRequestStatusBadge } from '../../components/request-appearance';
import { QueryScreen } from '../../components/screens/QueryScreen';
import type { ScreenProps } from '../../navigation/stack';
import { Badge, spacing, Text, TitleBlock } from '../../ui';
import { BoardRequestRows } from './BoardRequestRows';
import { CommentComposer } from './CommentComposer';
import { RejectedItems } from './RejectedItems';
import { RequestComments } from './RequestComments';
import { RequestMenu } from './RequestMenu';
import { RequestPhotos } from './RequestPhotos';
import { RequestTimeline } from './RequestTimeline';
import { StatusActions } from './StatusActions';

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
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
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
      {request.description !== '' && (
        <Text selectable style={styles.description}>
          {request.description}
        </Text>
      )}
      <RequestPhotos request={request} isAddingPhotos={isAddingPhotos} />
      <RequestTimeline request={request} queuedItem={queuedItem} />
      {queuedItem === undefined && (
        <>
          <RequestMenu request={request} onAddPhotos={() => setIsAddingPhotos(true)} />
          <StatusActions request={request} />
          <BoardRequestRows request={request} />
        </>
      )}
      <RequestComments request={request} />
    </>
  );
}

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const { requestId } = route.params;
  const query = useRequest(requestId);
  // A push about another request changes the params of this screen; the `key` keeps a draft comment from following.
  return (
    <QueryScreen
      key={requestId}
      query={query}
      subject="this request"
      renderFooter={(request) => <CommentComposer request={request} />}
    >
      {(request) => <RequestContent request={request} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: spacing.xs } });
