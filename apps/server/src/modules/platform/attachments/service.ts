import { randomUUID } from 'node:crypto';
import path from 'node:path';
import {
  addSecondsToInstant,
  buildFileName,
  endpoints,
  FILE_EXTENSIONS,
  type EndpointRequest,
} from '@hoa/contract';
import { difference, uniq } from 'es-toolkit';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { createIdConflictError, isRepeatedCreate } from '../../../db/idempotency';
import { insertRows } from '../../../db/insert-rows';
import { ConflictError } from '../../../errors';
import type { UploadedFile } from '../../../http/file-transfer';
import {
  readDocumentUpload,
  readPhotoUpload,
  releaseFiles,
  storeStreamedUpload,
  storeUpload,
  type FileDirectory,
} from '../files';
import { listAttachments, type AttachedFile, type AttachmentParent } from './queries';

const UNCLAIMED_LIFETIME_SECONDS = 24 * 60 * 60;

interface AttachmentUpload<Parent> {
  /** Client-generated. A repeat adds nothing. */
  id: string | undefined;
  file: UploadedFile;
  directory: FileDirectory;
  parent: AttachmentParent;
  maxCount: number;
  limitMessage: string;
  /** Checks access, and serializes the parent's uploads. */
  lockParent: (transaction: Transaction) => Promise<Parent>;
  /** Runs unless the upload is a repeat. It can throw to refuse it. */
  onAdd?: (transaction: Transaction, parent: Parent) => Promise<void>;
}

/** Adds a photo to a saved record, and returns the attachment's id. */
export async function uploadAttachment<Parent>(
  context: Context,
  member: Member,
  upload: AttachmentUpload<Parent>,
): Promise<string> {
  const { communityId, userId: createdBy } = member;
  const { id = randomUUID(), parent } = upload;
  const photo = await readPhotoUpload(member, upload.file);
  await context.database.transaction().execute(async (transaction) => {
    const isRepeat = await isRepeatedCreate(transaction, member, 'attachments', upload.id);
    const parentRecord = await upload.lockParent(transaction);
    const attachments = await listAttachments(transaction, parent);
    if (attachments.some((attachment) => attachment.id === id)) {
      return;
    }
    if (isRepeat) {
      throw createIdConflictError();
    }
    await upload.onAdd?.(transaction, parentRecord);
    if (attachments.length >= upload.maxCount) {
      throw new ConflictError('too_many_photos', upload.limitMessage);
    }
    const file = await storeUpload(transaction, context, member, upload.directory, photo);
    await transaction
      .insertInto('attachments')
      .values({ id, communityId, fileId: file.id, [parent.column]: parent.id, createdBy })
      .execute();
  });
  return id;
}

/** Gives `parent` its own attachments of `files`, which then outlast those of the record that they came from. */
export function copyAttachments(
  transaction: Transaction,
  { communityId }: Actor,
  parent: AttachmentParent,
  files: AttachedFile[],
): Promise<void> {
  const rows = files.map(({ fileId, name }) => ({
    id: randomUUID(),
    communityId,
    fileId,
    name,
    [parent.column]: parent.id,
  }));
  return insertRows(transaction, 'attachments', rows);
}

/** A letter that shows one of the files keeps it. */
export async function deleteAttachments(
  transaction: Transaction,
  actor: Pick<Actor, 'now'>,
  attachmentIds: string[],
): Promise<void> {
  const rows = await transaction
    .deleteFrom('attachments')
    .where(isAnyOf('id', attachmentIds))
    .returning('fileId')
    .execute();
  const fileIds = rows.map((row) => row.fileId);
  await releaseFiles(transaction, actor, fileIds);
}

/** Stores a file without a parent. Nobody can download it until `setAttachments` gives it one. */
export async function createAttachment(
  context: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createAttachment>,
  upload: UploadedFile,
): Promise<{ id: string }> {
  const { communityId, userId: createdBy } = member;
  const { id = randomUUID(), fileName = upload.fileName } = input;
  const newFile = await readDocumentUpload(member, { ...upload, fileName });
  const { name } = path.parse(buildFileName(path.parse(fileName).name, FILE_EXTENSIONS[newFile.contentType]));
  const expiresAt = addSecondsToInstant(member.now, UNCLAIMED_LIFETIME_SECONDS);
  await storeStreamedUpload(context, member, {
    directory: 'attachments',
    newFile,
    isRepeat: (transaction) => isRepeatedCreate(transaction, member, 'attachments', input.id),
    insertRecord: (transaction, file) =>
      transaction
        .insertInto('attachments')
        .values({ id, communityId, fileId: file.id, name, expiresAt, createdBy })
        .execute(),
  });
  return { id };
}

/** Makes `attachmentIds` the attachments of `parent`. Undefined changes nothing. The caller holds the parent's lock. */
export async function setAttachments(
  transaction: Transaction,
  member: Member,
  parent: AttachmentParent,
  attachmentIds: string[] | undefined,
): Promise<void> {
  if (attachmentIds === undefined) {
    return;
  }
  const previousIds = (await listAttachments(transaction, parent)).map(({ id }) => id);
  const newIds = difference(uniq(attachmentIds), previousIds);
  const claimedRows = await transaction
    .updateTable('attachments')
    .set({ [parent.column]: parent.id, expiresAt: null })
    .where(isAnyOf('id', newIds))
    .where((builder) => builder.and({ communityId: member.communityId, createdBy: member.userId }))
    .where('expiresAt', 'is not', null)
    .returning('id')
    .execute();
  if (claimedRows.length < newIds.length) {
    throw new ConflictError(
      'attachment_missing',
      'One of the files is no longer there. Remove it and add it again.',
    );
  }
  await deleteAttachments(transaction, member, difference(previousIds, attachmentIds));
}

export async function deleteUnclaimedAttachments({ database, clock }: Context): Promise<void> {
  const now = clock.getNow();
  await database
    .with('expired', (query) =>
      query.deleteFrom('attachments').where('expiresAt', '<=', now).returning('fileId'),
    )
    .updateTable('files')
    .from('expired')
    .set({ releasedAt: now })
    .whereRef('files.id', '=', 'expired.fileId')
    .execute();
}
