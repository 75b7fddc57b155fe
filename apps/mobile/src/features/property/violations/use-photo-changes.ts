import { endpoints, type Violation } from '@hoa/contract';
import { useEndpointMutation } from '../../../api/hooks';
import type { LocalPhoto } from '../../../components/photos/photo';
import { useOutboxActions, useOutboxQueue } from '../../../outbox/use-outbox';

interface PhotoChanges {
  /** When it completes, `photos` are in the outbox, so they outlast the screen and the app. */
  addPhotos: (violation: Violation, photos: LocalPhoto[]) => Promise<void>;
  removePhoto: (violation: Violation, photoId: string) => Promise<void>;
}

export function usePhotoChanges(): PhotoChanges {
  const { discardItem } = useOutboxActions();
  const { enqueueAttachments } = useOutboxQueue();
  const deletePhoto = useEndpointMutation(endpoints.deleteViolationPhoto);
  return {
    addPhotos: (violation, photos) =>
      enqueueAttachments({
        endpointName: 'uploadViolationPhoto',
        fields: { violationId: violation.id },
        record: { id: violation.id, title: violation.category },
        files: photos,
      }),
    async removePhoto(violation, photoId) {
      // After a lost response, a photo is both in the outbox and on the server.
      discardItem(photoId);
      if (violation.photos.some(({ id }) => id === photoId)) {
        await deletePhoto({ violationId: violation.id, photoId });
      }
    },
  };
}
