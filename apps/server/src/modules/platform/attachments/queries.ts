import {
  buildFileName,
  buildHttpRequest,
  FILE_EXTENSIONS,
  formatNames,
  type Endpoint,
  type PathParameters,
  type PhotoSize,
  type StoredContentType,
  type StoredPhoto,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { openDownload, openPhotoDownload } from '../files';

/** Encoding adds a third, and some mail services refuse a message over 10 MB. */
const MAX_EMAILED_BYTES = 7 * 1024 * 1024;

type ParentColumn = Exclude<Extract<keyof DB['attachments'], `${string}Id`>, 'communityId' | 'fileId'>;

/** The record that an attachment belongs to. Whoever passes one has checked the member's access to it. */
export interface AttachmentParent {
  column: ParentColumn;
  id: string;
}

export interface AttachedFile {
  name: string;
  fileId: string;
  path: string;
  contentType: StoredContentType;
  sizeBytes: number;
}

interface StoredAttachment extends AttachedFile {
  id: string;
  thumbnailPath: string | null;
}

/** Returns the oldest first. */
export function listAttachments(database: Database, parent: AttachmentParent): Promise<StoredAttachment[]> {
  return database
    .selectFrom('attachments')
    .innerJoin('files', 'files.id', 'attachments.fileId')
    .select(['attachments.id', 'name', 'fileId', 'path', 'thumbnailPath', 'contentType', 'sizeBytes'])
    .where(parent.column, '=', parent.id)
    .orderBy('sequenceNumber')
    .execute();
}

/** The attachments of the enclosing query's row, whose id is in `parentIdColumn`, oldest first. */
export function selectAttachmentIds(column: ParentColumn, parentIdColumn: string): RawBuilder<string[]> {
  return sql`array(
    select id from attachments where attachments.${sql.ref(column)} = ${sql.ref(parentIdColumn)} order by sequence_number
  )`;
}

export async function openAttachment(
  { database, fileStore }: Context,
  parent: AttachmentParent,
  attachmentId: string,
  size: PhotoSize = 'full',
): Promise<FileResponse> {
  const attachment = (await listAttachments(database, parent)).find(({ id }) => id === attachmentId);
  if (attachment === undefined) {
    throw new NotFoundError();
  }
  return attachment.thumbnailPath === null || size === 'full'
    ? openDownload(fileStore, attachment, attachment.name)
    : openPhotoDownload(fileStore, attachment, size);
}

export function buildPhoto<Target extends Endpoint>(
  downloadEndpoint: Target,
  parameters: PathParameters<Target> & { photoId: string },
): StoredPhoto {
  return {
    id: parameters.photoId,
    url: buildHttpRequest(downloadEndpoint, parameters).path,
    thumbnailUrl: buildHttpRequest(downloadEndpoint, { ...parameters, size: 'thumbnail' }).path,
  };
}

/** Returns those of `files` that fit in an e-mail after `usedBytes`, and a paragraph that names the others, if any. */
export function buildEmailAttachments(
  files: AttachedFile[],
  usedBytes = 0,
): { attachments: { fileName: string; filePath: string }[]; paragraphs: string[] } {
  const attachments = [];
  const omittedNames = [];
  let remainingBytes = MAX_EMAILED_BYTES - usedBytes;
  for (const { name, path, contentType, sizeBytes } of files) {
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      attachments.push({ fileName: buildFileName(name, FILE_EXTENSIONS[contentType]), filePath: path });
    } else {
      omittedNames.push(`“${name}”`);
    }
  }
  const note = `Too large to e-mail: ${formatNames(omittedNames)}. Look in the HOA Board app, or ask the board for a copy.`;
  return { attachments, paragraphs: omittedNames.length > 0 ? [note] : [] };
}
