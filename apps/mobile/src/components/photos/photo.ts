import type { StoredPhoto } from '@hoa/contract';
import * as v from 'valibot';
import type { UploadState } from '../../outbox/use-outbox';

/** A photo on the phone. The server stores it under the same `id`. */
export interface LocalPhoto {
  id: string;
  uri: string;
  upload?: UploadState;
}

/** The picked photos of a form. */
export const localPhotosSchema = v.array(v.object({ id: v.string(), uri: v.string() }));

export type Photo = StoredPhoto | LocalPhoto;

export function isStoredPhoto(photo: Photo): photo is StoredPhoto {
  return 'url' in photo;
}

/** Returns undefined unless `photo` is in the outbox. */
export function getPhotoUpload(photo: Photo): UploadState | undefined {
  return isStoredPhoto(photo) ? undefined : photo.upload;
}
