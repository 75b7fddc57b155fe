import { endpoints, type Violation } from '@hoa/contract';
import { useEndpointMutation } from '../../api/hooks';
import type { LocalPhoto } from '../../components/photos/photo';
import { useOutboxActions } from '../../outbox/use-outbox';
import { usePhotoQueue } from '../../outbox/use-photo-queue';
import { useMembership } from '../../session/contexts';

interface PhotoChanges {
  /** When it completes, `photos` are in the outbox, so they outlast the screen and the app. */
  addPhotos: (violation: Violation, photos: LocalPhoto[]) => Promise<void>;
  removePhoto: (violation: Violation, photoId: string) => Promise<void>;
}

export function usePhotoChanges(): PhotoChanges {
  const { communityId } = useMembership();
  const { discardItem } = useOutboxActions();
  const enqueuePhotos = usePhotoQueue();
  const deletePhoto = useEndpointMutation(endpoints.deleteViolationPhoto);
  return {
    addPhotos: (violation, photos) =>
      enqueuePhotos(photos, {
        type: 'violation_photo',
        communityId,
        violationId: violation.id,
        violationTitle: violation.category,
        queuedAt: new Date().toISOString(),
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
