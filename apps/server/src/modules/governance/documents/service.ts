import { randomUUID } from 'node:crypto';
import {
  DOCUMENT_CATEGORY_LABELS,
  getDefaultVisibility,
  isHiddenFromTenants,
  type CommunityDocument,
  type DocumentDetail,
  type DocumentVisibility,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, NotFoundError } from '../../../errors';
import type { UploadedFile } from '../../../http/file-transfer';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  readDocumentUpload,
  releaseFiles,
  storeFile,
  storeStreamedUpload,
  type FileContext,
} from '../../platform/files';
import { getDocument } from './queries';

type DocumentFields = Pick<CommunityDocument, 'title' | 'category' | 'visibility'>;
type EditableFields = DocumentFields & Pick<CommunityDocument, 'isOwnersOnly'>;

const AUDIENCE_NAMES: Record<DocumentVisibility, string> = { all: 'everyone', board: 'the board only' };

async function insertDocument(
  transaction: Transaction,
  actor: Actor,
  document: DocumentFields & { id: string; fileId: string; isReadOnly?: boolean },
): Promise<void> {
  await transaction
    .insertInto('documents')
    .values({ ...document, communityId: actor.communityId, createdBy: actor.userId, createdAt: actor.now })
    .execute();
  const { title, category, visibility } = document;
  const summary = `Added “${title}” to ${DOCUMENT_CATEGORY_LABELS[category]} for ${AUDIENCE_NAMES[visibility]}`;
  await recordAuditEvent(transaction, actor, 'documents', summary, { type: 'document', id: document.id });
}

export async function uploadDocument(
  context: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.uploadDocument>,
  upload: UploadedFile,
): Promise<DocumentDetail> {
  const { id = randomUUID(), title, category, visibility = getDefaultVisibility(category) } = input;
  await storeStreamedUpload(context, member, {
    directory: 'documents',
    newFile: await readDocumentUpload(member, { ...upload, fileName: input.fileName ?? upload.fileName }),
    isRepeat: (transaction) => isRepeatedCreate(transaction, member, 'documents', input.id),
    insertRecord: (transaction, file) =>
      insertDocument(transaction, member, { id, fileId: file.id, title, category, visibility }),
  });
  return getDocument(context.database, member, id);
}

/** Files a server-generated `pdf` in Minutes, read-only and visible to everyone. Returns the document's id. */
export async function createMinutesDocument(
  transaction: Transaction,
  context: FileContext,
  actor: Actor,
  { title, pdf }: { title: string; pdf: Buffer },
): Promise<string> {
  const id = randomUUID();
  const file = await storeFile(transaction, context, actor, 'documents', {
    content: pdf,
    contentType: 'application/pdf',
  });
  await insertDocument(transaction, actor, {
    id,
    fileId: file.id,
    title,
    category: 'minutes',
    visibility: 'all',
    isReadOnly: true,
  });
  return id;
}

/** Makes published minutes board-only, under a title that tells them from their other versions. */
export async function withdrawMinutesDocument(
  transaction: Transaction,
  actor: Actor,
  { documentId, versionNumber, reason }: { documentId: string; versionNumber: number; reason: string },
): Promise<void> {
  const { title } = await transaction
    .selectFrom('documents')
    .select('title')
    .where((builder) => builder.and({ communityId: actor.communityId, id: documentId }))
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('documents')
    .set({ visibility: 'board', title: `Withdrawn version ${versionNumber}: ${title}` })
    .where('id', '=', documentId)
    .execute();
  await recordAuditEvent(transaction, actor, 'documents', `Withdrew “${title}”: ${reason}`, {
    type: 'document',
    id: documentId,
  });
}

async function lockEditableDocument(
  transaction: Transaction,
  member: Member,
  documentId: string,
): Promise<EditableFields & { fileId: string }> {
  const document = await transaction
    .selectFrom('documents')
    .select(['title', 'category', 'visibility', 'isOwnersOnly', 'fileId', 'isReadOnly'])
    .where('communityId', '=', member.communityId)
    .where('id', '=', documentId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
  if (document.isReadOnly) {
    throw new ConflictError('document_read_only', "Published minutes can't be changed or deleted.");
  }
  return document;
}

function describeChanges(previous: EditableFields, fields: EditableFields): string[] {
  const { title, category, visibility } = fields;
  const isSharedWithTenants = visibility === 'all' && !isHiddenFromTenants(fields);
  const wasSharedWithTenants = previous.visibility === 'all' && !isHiddenFromTenants(previous);
  return [
    title !== previous.title && `Renamed “${previous.title}” to “${title}”`,
    category !== previous.category && `Moved “${title}” to ${DOCUMENT_CATEGORY_LABELS[category]}`,
    visibility !== previous.visibility && `Made “${title}” visible to ${AUDIENCE_NAMES[visibility]}`,
    isSharedWithTenants && isHiddenFromTenants(previous) && `Made “${title}” visible to tenants`,
    wasSharedWithTenants && isHiddenFromTenants(fields) && `Hid “${title}” from tenants`,
  ].filter((summary) => summary !== false);
}

export function updateDocument(
  database: Database,
  member: Member,
  documentId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateDocument>,
): Promise<DocumentDetail> {
  return database.transaction().execute(async (transaction) => {
    const previous = await lockEditableDocument(transaction, member, documentId);
    await assertNoEditConflict(transaction, 'documents', { id: documentId, baseRevision, changes });
    const {
      title = previous.title,
      category = previous.category,
      visibility = previous.visibility,
      isOwnersOnly = isHiddenFromTenants(previous),
    } = changes;
    const fields = { title, category, visibility, isOwnersOnly };
    await transaction.updateTable('documents').set(fields).where('id', '=', documentId).execute();
    for (const summary of describeChanges(previous, fields)) {
      await recordAuditEvent(transaction, member, 'documents', summary, { type: 'document', id: documentId });
    }
    return getDocument(transaction, member, documentId);
  });
}

export function deleteDocument(database: Database, member: Member, documentId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { title, category, fileId } = await lockEditableDocument(transaction, member, documentId);
    await transaction.deleteFrom('documents').where('id', '=', documentId).execute();
    await releaseFiles(transaction, member, [fileId]);
    const summary = `Deleted “${title}” from ${DOCUMENT_CATEGORY_LABELS[category]}`;
    await recordAuditEvent(transaction, member, 'documents', summary);
  });
}
