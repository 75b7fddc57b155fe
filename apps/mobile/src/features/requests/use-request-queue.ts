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

  function savePhotos(request: RequestReference, photos: LocalPhoto[]): Promise<PhotoItem[]> {
    return Promise.all(
      photos.map(async ({ id, uri }) => {
        const fileName = `${id}.jpg`;
        await outboxFiles.saveFile(uri, fileName);
        return { ...buildCommonFields(request), type: 'photo', id, fileName };
      }),
    );
  }

  return {
    async enqueueRequest(request, photos) {
      const { id, unitId = null, category, location, description } = request;
      const photoItems = await savePhotos(request, photos);
      enqueueItems([
        { ...buildCommonFields(request), type: 'request', id, unitId, category, location, description },
        ...photoItems,
      ]);
    },
    enqueuePhotos: async (request, photos) => enqueueItems(await savePhotos(request, photos)),
    enqueueComment: (request, comment) =>
      enqueueItems([{ ...buildCommonFields(request), type: 'comment', ...comment }]),
  };
}
