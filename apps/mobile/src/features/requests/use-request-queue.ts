import type { EndpointRequest, endpoints } from '@hoa/contract';
import type { LocalPhoto } from '../../components/photos/photo';
import type { ParentRecord, RequestItem } from '../../outbox/items';
import { useOutboxActions } from '../../outbox/use-outbox';
import { usePhotoQueue } from '../../outbox/use-photo-queue';
import { useMembership } from '../../session/contexts';

type NewRequest = EndpointRequest<typeof endpoints.createRequest> & ParentRecord;
type CommonFields = Pick<RequestItem, 'communityId' | 'requestId' | 'requestTitle' | 'queuedAt'>;

/** When a call completes, its items and their photos are on disk. */
interface RequestQueue {
  enqueueRequest: (request: NewRequest, photos: LocalPhoto[]) => Promise<void>;
  enqueuePhotos: (request: ParentRecord, photos: LocalPhoto[]) => Promise<void>;
  enqueueComment: (request: ParentRecord, comment: { id: string; text: string }) => void;
}

export function useRequestQueue(): RequestQueue {
  const { communityId } = useMembership();
  const { enqueueItems } = useOutboxActions();
  const enqueuePhotos = usePhotoQueue();

  function buildCommonFields({ id, title }: ParentRecord): CommonFields {
    return { communityId, requestId: id, requestTitle: title, queuedAt: new Date().toISOString() };
  }

  return {
    enqueueRequest(request, photos) {
      const { id, unitId = null, category, location, description } = request;
      const commonFields = buildCommonFields(request);
      return enqueuePhotos(photos, { ...commonFields, type: 'photo' }, [
        { ...commonFields, type: 'request', id, unitId, category, location, description },
      ]);
    },
    enqueuePhotos: (request, photos) =>
      enqueuePhotos(photos, { ...buildCommonFields(request), type: 'photo' }),
    enqueueComment: (request, comment) =>
      enqueueItems([{ ...buildCommonFields(request), type: 'comment', ...comment }]),
  };
}
