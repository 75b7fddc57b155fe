import { LIMITS, type RequestDetail } from '@hoa/contract';
import type { ReactNode } from 'react';
import type { Photo, PhotoUpload } from '../../components/photos/photo';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { PhotoPrompt } from '../../components/photos/PhotoPrompt';
import { useUnsentItems } from '../../components/queued-requests';
import { isRejected, type PhotoItem } from '../../outbox/items';
import { mergeById } from '../../outbox/merge-by-id';
import type { SenderState } from '../../outbox/outbox-sender';
import { useOutboxActions, useSenderState } from '../../outbox/use-outbox';
import { useIsOnline, useServices } from '../../services';
import { useRequestQueue } from './use-request-queue';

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

interface RequestPhotosProps {
  request: RequestDetail;
  isAddingPhotos: boolean;
}

export function RequestPhotos({ request, isAddingPhotos }: RequestPhotosProps): ReactNode {
  const { outboxFiles } = useServices();
  const isOnline = useIsOnline();
  const senderState = useSenderState();
  const { retryItem } = useOutboxActions();
  const { enqueuePhotos } = useRequestQueue();
  const unsentPhotos = useUnsentItems(request.id)
    .filter((item) => item.type === 'photo')
    .map((item) => ({
      id: item.id,
      uri: outboxFiles.getFileUri(item.fileName),
      upload: getUpload(item, senderState, isOnline),
    }));
  const photos = mergeById<Photo>(request.photos, unsentPhotos);
  const remainingCount = LIMITS.requestPhotoCount - photos.length;
  return (
    <>
      <PhotoGrid photos={photos} onRetry={(photo) => retryItem(photo.id)} />
      {isAddingPhotos && remainingCount > 0 && (
        <PhotoPrompt
          remainingCount={remainingCount}
          onAdd={(newPhotos) => enqueuePhotos(request, newPhotos)}
        />
      )}
    </>
  );
}
