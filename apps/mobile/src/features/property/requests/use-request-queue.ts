import { endpoints, type EndpointRequest } from '@hoa/contract';
import type { LocalPhoto } from '../../../components/photos/photo';
import type { OutboxItem } from '../../../outbox/items';
import { useOutboxQueue, type ParentRecord } from '../../../outbox/use-outbox';

type NewRequest = EndpointRequest<typeof endpoints.createRequest> & ParentRecord;

/** When a call completes, its items and their photos are on disk. */
interface RequestQueue {
  enqueueRequest: (request: NewRequest, photos: LocalPhoto[]) => Promise<void>;
  enqueuePhotos: (request: ParentRecord, photos: LocalPhoto[]) => Promise<void>;
}

export function useRequestQueue(): RequestQueue {
  const { buildCommonFields, enqueueAttachments } = useOutboxQueue();

  function enqueuePhotos(
    record: ParentRecord,
    files: LocalPhoto[],
    precedingItems?: OutboxItem[],
  ): Promise<void> {
    const fields = { requestId: record.id };
    return enqueueAttachments({ endpointName: 'uploadRequestPhoto', fields, record, files, precedingItems });
  }

  return {
    enqueueRequest(request, photos) {
      const { id, unitId = null, category, location, description } = request;
      return enqueuePhotos(request, photos, [
        { ...buildCommonFields(request), type: 'request', id, unitId, category, location, description },
      ]);
    },
    enqueuePhotos,
  };
}
