import type { StoredPhoto } from '@hoa/contract';
import { useRef, useState } from 'react';
import type { HookInput } from '../../api/hooks';
import type { UploadEndpoint } from '../files/upload-file';
import { useEndpointUpload } from '../files/use-endpoint-upload';
import { useFeedback } from '../use-feedback';
import { isStoredPhoto, type LocalPhoto, type Photo, type PhotoUpload } from './photo';

interface PhotoUploads {
  /** `storedPhotos`, then the photos that are uploading or have failed. */
  photos: Photo[];
  isUploading: boolean;
  addPhotos: (photos: LocalPhoto[]) => void;
  retryPhoto: (photo: Photo) => void;
  /** Removes a photo whose upload has failed. */
  discardPhoto: (photo: Photo) => void;
}

/**
 * Uploads photos to `endpoint` without the outbox, one at a time, because the server orders them by arrival.
 * A photo stays local until it is in `storedPhotos`.
 */
export function usePhotoUploads<Target extends UploadEndpoint>(
  endpoint: Target,
  input: HookInput<Target>,
  storedPhotos: StoredPhoto[],
): PhotoUploads {
  const { showError } = useFeedback();
  const sendUpload = useEndpointUpload(endpoint);
  const [localPhotos, setLocalPhotos] = useState<LocalPhoto[]>([]);
  const lastUpload = useRef<Promise<unknown>>(Promise.resolve());
  const pendingPhotos = localPhotos.filter(({ id }) => !storedPhotos.some((photo) => photo.id === id));
  if (pendingPhotos.length < localPhotos.length) {
    setLocalPhotos(pendingPhotos);
  }

  function setUpload(id: string, upload: PhotoUpload): void {
    setLocalPhotos((photos) => photos.map((photo) => (photo.id === id ? { ...photo, upload } : photo)));
  }

  function uploadPhoto({ id, uri }: LocalPhoto): void {
    const reportProgress = (fraction: number): void => setUpload(id, { status: 'uploading', fraction });
    reportProgress(0);
    lastUpload.current = lastUpload.current
      .then(() => sendUpload({ ...input, id }, { fileUri: uri, onProgress: reportProgress }))
      .catch((error: unknown) => {
        setUpload(id, { status: 'failed' });
        showError(error);
      });
  }

  return {
    photos: [...storedPhotos, ...pendingPhotos],
    isUploading: pendingPhotos.some((photo) => photo.upload?.status === 'uploading'),
    addPhotos(newPhotos) {
      setLocalPhotos((photos) => [...photos, ...newPhotos]);
      newPhotos.forEach(uploadPhoto);
    },
    retryPhoto(photo) {
      if (!isStoredPhoto(photo)) {
        uploadPhoto(photo);
      }
    },
    discardPhoto: ({ id }) => setLocalPhotos((photos) => photos.filter((photo) => photo.id !== id)),
  };
}
