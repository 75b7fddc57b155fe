import type { StoredPhoto } from '@hoa/contract';
import { isAttachmentItem, mergeById } from '../../outbox/items';
import { useUnsentItems, useUploadStateGetter } from '../../outbox/use-outbox';
import { useServices } from '../../services';
import type { Photo } from './photo';

/** Returns the stored photos of a request or violation, followed by those in the outbox. */
export function useRecordPhotos(record: { id: string; photos: StoredPhoto[] } | undefined): Photo[] {
  const { outboxFiles } = useServices();
  const getUploadState = useUploadStateGetter();
  const unsentPhotos = useUnsentItems(record?.id)
    .filter(isAttachmentItem)
    .map((item) => ({
      id: item.id,
      uri: outboxFiles.getFileUri(item.fileName),
      upload: getUploadState(item),
    }));
  return mergeById<Photo>(record?.photos ?? [], unsentPhotos);
}
