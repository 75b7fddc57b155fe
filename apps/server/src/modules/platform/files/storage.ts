import { randomUUID } from 'node:crypto';
import { buildFileName, FILE_EXTENSIONS, type PhotoSize, type StoredContentType } from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { createStorageFullError } from '../../../http/error-handler';
import type { FileResponse } from '../../../http/file-transfer';
import type { FileContent, FileStore } from '../../../interfaces/file-store';

export type FileDirectory =
  'requests' | 'violations' | 'documents' | 'notices' | 'statements' | 'attachments';

export interface NewFile {
  content: FileContent;
  contentType: StoredContentType;
  width?: number;
  height?: number;
  /** A JPEG. */
  thumbnail?: Buffer;
}

interface StoredFile {
  id: string;
  path: string;
  thumbnailPath: string | null;
  contentType: StoredContentType;
  sizeBytes: number;
  width: number;
  height: number;
}

function throwWriteError(error: NodeJS.ErrnoException): never {
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    throw createStorageFullError();
  }
  throw error;
}

/** The first half of `storeFile`, for content that arrives too slowly to hold a transaction open. */
export async function writeFile(
  fileStore: FileStore,
  actor: Actor,
  directory: FileDirectory,
  { content, contentType, width = 0, height = 0, thumbnail }: NewFile,
): Promise<StoredFile> {
  const id = randomUUID();
  const basePath = `communities/${actor.communityId}/${directory}/${id}`;
  const path = `${basePath}.${FILE_EXTENSIONS[contentType]}`;
  const sizeBytes = await fileStore.writeFile(path, content, actor.now).catch(throwWriteError);
  const file = { id, path, thumbnailPath: null, contentType, sizeBytes, width, height };
  if (thumbnail === undefined) {
    return file;
  }
  const thumbnailPath = `${basePath}.thumbnail.jpg`;
  try {
    await fileStore.writeFile(thumbnailPath, thumbnail, actor.now).catch(throwWriteError);
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  }
  return { ...file, thumbnailPath };
}

/** The second half of `storeFile`. */
export async function insertFile(transaction: Transaction, actor: Actor, file: StoredFile): Promise<void> {
  await transaction
    .insertInto('files')
    .values({ ...file, communityId: actor.communityId, createdAt: actor.now })
    .execute();
}

/**
 * Writes `newFile` durably and inserts its `files` row, which the caller's record must reference by foreign key.
 * If `transaction` rolls back, the cleanup job deletes the bytes.
 */
export async function storeFile(
  transaction: Transaction,
  fileStore: FileStore,
  actor: Actor,
  directory: FileDirectory,
  newFile: NewFile,
): Promise<StoredFile> {
  const file = await writeFile(fileStore, actor, directory, newFile);
  await insertFile(transaction, actor, file);
  return file;
}

/** Call when deleting a record that references `fileIds`. A file that another record still references is kept. */
export async function releaseFiles(
  transaction: Transaction,
  actor: Pick<Actor, 'now'>,
  fileIds: string[],
): Promise<void> {
  await transaction
    .updateTable('files')
    .set({ releasedAt: actor.now })
    .where(isAnyOf('id', fileIds))
    .execute();
}

/** Returns the streamed response of a download route, named after `title`. The caller has checked access. */
export async function openDownload(
  fileStore: FileStore,
  file: { path: string; contentType: StoredContentType; sizeBytes?: number },
  title: string,
): Promise<FileResponse> {
  return {
    content: await fileStore.openFile(file.path),
    contentType: file.contentType,
    sizeBytes: file.sizeBytes,
    fileName: buildFileName(title, FILE_EXTENSIONS[file.contentType]),
  };
}

export function openPhotoDownload(
  fileStore: FileStore,
  photo: Pick<StoredFile, 'path' | 'thumbnailPath'>,
  size: PhotoSize,
): Promise<FileResponse> {
  const path = size === 'full' ? photo.path : photo.thumbnailPath;
  if (path === null) {
    throw new Error(`File has no thumbnail: path=${photo.path}`);
  }
  return openDownload(fileStore, { path, contentType: 'image/jpeg' }, 'Photo');
}
