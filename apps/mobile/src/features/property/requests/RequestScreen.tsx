import { endpoints, joinDetails, REQUEST_CATEGORY_LABELS, type RequestDetail } from '@hoa/contract';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpointQuery } from '../../../api/hooks';
import type { Query } from '../../../api/query-state';
import { CommentComposer } from '../../../components/comments/CommentComposer';
import { CommentThread } from '../../../components/comments/CommentThread';
import { LinkedText } from '../../../components/details/LinkedText';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { PhotoRecordSkeleton } from '../../../components/photos/PhotoRecordSkeleton';
import { useRecordPhotos } from '../../../components/photos/use-record-photos';
import { buildQueuedRequest, getQueuedBadge } from '../../../components/requests/queued-requests';
import { RejectedItems } from '../../../components/requests/RejectedItems';
import { getRequestStatusBadge } from '../../../components/requests/request-appearance';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useUnsentItems } from '../../../outbox/use-outbox';
import { Badge, Banner, Footnote, spacing, TitleBlock } from '../../../ui';
import { RequestMenu } from './RequestMenu';
import { RequestRows } from './RequestRows';
import { RequestTimeline } from './RequestTimeline';
import { ResolutionPrompt } from './ResolutionPrompt';
import { StatusButton } from './StatusButton';
import { useReasonForm } from './use-status-change';

/** A component of its own, so that upload progress does not render the rest of the screen. */
function RequestPhotos({ request }: { request: RequestDetail }): ReactNode {
  return <PhotoGrid photos={useRecordPhotos(request)} />;
}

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

function DeclineBanner({ request }: { request: RequestDetail }): ReactNode {
  const openUndoForm = useReasonForm(request, 'undo_close');
  return (
    <Banner
      tone="neutral"
      icon={Ban}
      title="The board declined this request."
      message={request.timeline.at(-1)?.reason}
      action={openUndoForm && { label: 'Undo', onPress: openUndoForm }}
    />
  );
}

function RequestContent({ request }: { request: RequestDetail }): ReactNode {
  const unsentItems = useUnsentItems(request.id);
  const queuedItem = unsentItems.find((item) => item.type === 'request');
  const badge = queuedItem ? getQueuedBadge(queuedItem) : getRequestStatusBadge(request);
  return (
    <>
      <RejectedItems items={unsentItems} />
      <TitleBlock
        title={request.title}
        subtitle={joinDetails([REQUEST_CATEGORY_LABELS[request.category], request.location])}
        badge={<Badge {...badge} />}
      />
      {request.closesAt !== null && <ResolutionPrompt request={request} closesAt={request.closesAt} />}
      {request.isDeclined && <DeclineBanner request={request} />}
      {request.description !== '' && <LinkedText text={request.description} style={styles.description} />}
      <RequestPhotos request={request} />
      <RequestTimeline request={request} queuedItem={queuedItem} />
      {queuedItem === undefined && (
        <>
          <RequestMenu request={request} />
          <StatusButton request={request} />
          <RequestRows request={request} />
        </>
      )}
      <CommentThread record={request}>
        {request.isFromTenant && (
          <Footnote icon={Eye}>
            {request.isMine
              ? "The unit's owners and the board see these."
              : 'A tenant reported this, and sees the comments.'}
          </Footnote>
        )}
      </CommentThread>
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
      renderFooter={(request) => <CommentComposer recordType="request" record={request} />}
    >
      {(request) => <RequestContent request={request} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: spacing.xs } });
