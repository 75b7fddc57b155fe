export type PhotoSource = 'camera' | 'library';

/** `uris` is empty when the user cancels. The files are temporary. */
export type PhotoPickerResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

export interface PhotoPicker {
  /** Returns JPEG files within `LIMITS.photoEdgePixels`. `maxCount` must be at least 1. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickerResult>;
}
