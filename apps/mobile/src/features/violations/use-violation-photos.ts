import { endpoints, type StoredPhoto } from '@hoa/contract';
import { useEffect, useEffectEvent } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { useDiscardConfirmation } from '../../components/forms/use-discard-confirmation';
import { isStoredPhoto, type LocalPhoto, type Photo } from '../../components/photos/photo';
import { usePhotoUploads } from '../../components/photos/use-photo-uploads';
import { useConfirmedAction } from '../../components/use-action';
import type { Confirmation } from '../../interfaces/dialogs';

const REMOVAL_CONFIRMATION: Confirmation = {
  title: 'Remove this photo?',
  message: 'It will no longer be part of this violation.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export interface ViolationPhotoState {
  photos: Photo[];
  isUploading: boolean;
  /** True while a photo is uploading or has failed to. */
  hasUnsentPhotos: boolean;
  addPhotos: (photos: LocalPhoto[]) => void;
  retryPhoto: (photo: Photo) => void;
  removePhoto: (photo: Photo) => void;
}

/** Uploads `newPhotos` each time that the editor passes a new list. */
export function useViolationPhotos(
  violationId: string,
  storedPhotos: StoredPhoto[],
  newPhotos: LocalPhoto[] | undefined,
): ViolationPhotoState {
  const deletePhoto = useEndpointMutation(endpoints.deleteViolationPhoto);
  const uploads = usePhotoUploads(endpoints.uploadViolationPhoto, { violationId }, storedPhotos);
  const hasUnsentPhotos = !uploads.photos.every(isStoredPhoto);
  useDiscardConfirmation(hasUnsentPhotos);

  const uploadPhotos = useEffectEvent(uploads.addPhotos);
  useEffect(() => {
    if (newPhotos !== undefined) {
      uploadPhotos(newPhotos);
    }
  }, [newPhotos]);

  const removeAction = useConfirmedAction(REMOVAL_CONFIRMATION, async (photo: Photo) => {
    if (isStoredPhoto(photo)) {
      await deletePhoto({ violationId, photoId: photo.id });
    } else {
      uploads.discardPhoto(photo);
    }
  });

  return { ...uploads, hasUnsentPhotos, removePhoto: removeAction.run };
}
