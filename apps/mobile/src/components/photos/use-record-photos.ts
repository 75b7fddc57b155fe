import type { StoredPhoto } from '@hoa/contract';
import { isPhotoItem, isRejected, type PhotoItem } from '../../outbox/items';
import { mergeById } from '../../outbox/merge-by-id';
import type { SenderState } from '../../outbox/outbox-sender';
import { useSenderState, useUnsentItems } from '../../outbox/use-outbox';
import { useIsOnline, useServices } from '../../services';
import type { Photo, PhotoUpload } from './photo';

function getUpload(item: PhotoItem, senderState: SenderState, isOnline: boolean): PhotoUpload {
  if (isRejected(item)) {
    return { status: 'failed' };
  }
  if (!isOnline || senderState.status === 'idle' || senderState.itemId !== item.id) {
    return { status: 'queued' };
  }
  return senderState.status === 'sending'
    ? { status: 'uploading', fraction: senderState.fraction }
    : { status: 'failed' };
}

/** Returns the stored photos of a request or violation, followed by those in the outbox. */
export function useRecordPhotos(record: { id: string; photos: StoredPhoto[] } | undefined): Photo[] {
  const { outboxFiles } = useServices();
  const isOnline = useIsOnline();
  const senderState = useSenderState();
  const unsentPhotos = useUnsentItems(record?.id)
    .filter(isPhotoItem)
    .map((item) => ({
      id: item.id,
      uri: outboxFiles.getFileUri(item.fileName),
      upload: getUpload(item, senderState, isOnline),
    }));
  return mergeById<Photo>(record?.photos ?? [], unsentPhotos);
}
