import { randomUUID } from 'node:crypto';
import { buildFileName, FILE_EXTENSIONS, type PhotoSize, type StoredContentType } from '@hoa/contract';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { HttpError } from '../../../errors';
import { throwWriteError } from '../../../http/error-handler';
import type { FileResponse } from '../../../http/file-transfer';
import type { FileContent, FileStore } from '../../../interfaces/file-store';
import { assertGeneratedFileFits, assertUploadFits } from './quotas';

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

interface BufferedFile extends NewFile {
  content: Buffer;
}

export type FileContext = Pick<Context, 'fileStore' | 'settings'>;

interface StoredFile {
  id: string;
  path: string;
  thumbnailPath: string | null;
  contentType: StoredContentType;
  sizeBytes: number;
  width: number;
  height: number;
}

/** Writes the bytes durably. Unless a `files` row commits for them, the cleanup job deletes them after a day. */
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

async function insertFile(
  transaction: Transaction,
  actor: Actor,
  file: StoredFile & { uploadedBy?: string },
): Promise<void> {
  await transaction
    .insertInto('files')
    .values({ ...file, communityId: actor.communityId, createdAt: actor.now })
    .execute();
}

/**
 * Stores a file that the server generated. The caller's record must reference its `files` row by foreign key.
 * If `transaction` rolls back, the cleanup job deletes the bytes.
 */
export async function storeFile(
  transaction: Transaction,
  { fileStore, settings }: FileContext,
  actor: Actor,
  directory: FileDirectory,
  newFile: BufferedFile,
): Promise<StoredFile> {
  await assertGeneratedFileFits(transaction, settings, actor.communityId, newFile.content.length);
  const file = await writeFile(fileStore, actor, directory, newFile);
  await insertFile(transaction, actor, file);
  return file;
}

/** Like `storeFile`, for a file that `member` sent. It counts toward their daily upload limit. */
export async function storeUpload(
  transaction: Transaction,
  { fileStore, settings }: FileContext,
  member: Member,
  directory: FileDirectory,
  newFile: BufferedFile,
): Promise<StoredFile> {
  await assertUploadFits(transaction, settings, member, newFile.content.length);
  const file = await writeFile(fileStore, member, directory, newFile);
  await insertFile(transaction, member, { ...file, uploadedBy: member.userId });
  return file;
}

interface StreamedUpload {
  directory: FileDirectory;
  newFile: NewFile;
  /** Runs first in the transaction. True means that the record exists already. */
  isRepeat: (transaction: Transaction) => Promise<boolean>;
  insertRecord: (transaction: Transaction, file: StoredFile) => Promise<unknown>;
}

async function deleteBytes(fileStore: FileStore, { path, thumbnailPath }: StoredFile): Promise<void> {
  await fileStore.deleteFile(path);
  if (thumbnailPath !== null) {
    await fileStore.deleteFile(thumbnailPath);
  }
}

/**
 * Like `storeUpload`, for content that arrives too slowly to hold a transaction open.
 * The bytes of a repeated or refused upload are deleted at once, because no limit counts them.
 */
export async function storeStreamedUpload(
  { database, fileStore, settings }: Context,
  member: Member,
  { directory, newFile, isRepeat, insertRecord }: StreamedUpload,
): Promise<void> {
  const file = await writeFile(fileStore, member, directory, newFile);
  try {
    await database.transaction().execute(async (transaction) => {
      if (await isRepeat(transaction)) {
        await deleteBytes(fileStore, file);
        return;
      }
      await assertUploadFits(transaction, settings, member, file.sizeBytes);
      await insertFile(transaction, member, { ...file, uploadedBy: member.userId });
      await insertRecord(transaction, file);
    });
  } catch (error) {
    // After any other error the commit may have succeeded.
    if (error instanceof HttpError) {
      await deleteBytes(fileStore, file);
    }
    throw error;
  }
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
