import type { StoredPhoto } from '@hoa/contract';

export type PhotoUpload =
  { status: 'queued' } | { status: 'uploading'; fraction: number } | { status: 'failed' };

/** A photo on the phone. The server stores it under the same `id`. */
export interface LocalPhoto {
  id: string;
  uri: string;
  upload?: PhotoUpload;
}

export type Photo = StoredPhoto | LocalPhoto;

export function isStoredPhoto(photo: Photo): photo is StoredPhoto {
  return 'url' in photo;
}
