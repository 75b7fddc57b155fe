const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;
export const BYTES_PER_GIGABYTE = 1024 * BYTES_PER_MEGABYTE;

/** File systems allow 255 bytes a name, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cf}\s\\/:*?"<>|%#^`[\]{}]+/gu;

export const DOCX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
export const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const STORED_CONTENT_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'text/csv',
  DOCX_CONTENT_TYPE,
  XLSX_CONTENT_TYPE,
] as const;
export type StoredContentType = (typeof STORED_CONTENT_TYPES)[number];

export const FILE_EXTENSIONS: Record<StoredContentType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'text/csv': 'csv',
  [DOCX_CONTENT_TYPE]: 'docx',
  [XLSX_CONTENT_TYPE]: 'xlsx',
};

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** A photo on the server. */
export interface StoredPhoto {
  id: string;
  url: string;
  thumbnailUrl: string;
}

/** Formats `84 KB`, `1.2 MB` or `25 MB`. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= BYTES_PER_GIGABYTE) {
    return `${Number((sizeBytes / BYTES_PER_GIGABYTE).toFixed(1))} GB`;
  }
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? `${kilobytes} KB`
    : `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}

export function formatFileTooLargeMessage(maxBytes: number): string {
  return `This file is too large. The limit is ${formatFileSize(maxBytes)}.`;
}

/** Turns any `title` into a name that is safe in a path, a file URI and a header. */
export function buildFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+/, ''));
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'File'}.${extension}`;
}
