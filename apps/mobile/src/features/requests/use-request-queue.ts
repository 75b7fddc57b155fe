import type { EndpointRequest, endpoints } from '@hoa/contract';
import type { LocalPhoto } from '../../components/photos/photo';
import type { OutboxItem, PhotoItem } from '../../outbox/items';
import { useOutboxActions } from '../../outbox/use-outbox';
import { useServices } from '../../services';
import { useMembership } from '../../session/contexts';

interface RequestReference {
  id: string;
  title: string;
}

type NewRequest = EndpointRequest<typeof endpoints.createRequest> & RequestReference;

/** When a call completes, its items and their photos are on disk. */
interface RequestQueue {
  enqueueRequest: (request: NewRequest, photos: LocalPhoto[]) => Promise<void>;
  enqueuePhotos: (request: RequestReference, photos: LocalPhoto[]) => Promise<void>;
  enqueueComment: (request: RequestReference, comment: { id: string; text: string }) => void;
}

export function useRequestQueue(): RequestQueue {
  const { outboxFiles } = useServices();
  const { communityId } = useMembership();
  const { enqueueItems } = useOutboxActions();

  function buildCommonFields({ id, title }: RequestReference): Omit<OutboxItem, 'id' | 'type'> {
    return { communityId, requestId: id, requestTitle: title, queuedAt: new Date().toISOString() };
  }

  /** Queues `precedingItems` and `photos` together. A failure queues nothing and leaves no copied file. */
  async function enqueuePhotos(
    request: RequestReference,
    photos: LocalPhoto[],
    precedingItems: OutboxItem[] = [],
  ): Promise<void> {
    const photoItems: PhotoItem[] = [];
    try {
      for (const { id, uri } of photos) {
        const fileName = `${id}.jpg`;
        photoItems.push({ ...buildCommonFields(request), type: 'photo', id, fileName });
        await outboxFiles.saveFile(uri, fileName);
      }
      enqueueItems([...precedingItems, ...photoItems]);
    } catch (error) {
      photoItems.forEach(({ fileName }) => outboxFiles.deleteFile(fileName));
      throw error;
    }
  }

  return {
    enqueueRequest(request, photos) {
      const { id, unitId = null, category, location, description } = request;
      return enqueuePhotos(request, photos, [
        { ...buildCommonFields(request), type: 'request', id, unitId, category, location, description },
      ]);
    },
    enqueuePhotos,
    enqueueComment: (request, comment) =>
      enqueueItems([{ ...buildCommonFields(request), type: 'comment', ...comment }]),
  };
}
