import {
  endpoints,
  LIMITS,
  type EndpointRequest,
  type PathParameters,
  type StoredPhoto,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { FileResponse, UploadedFile } from '../../../http/file-transfer';
import { buildPhoto, deleteAttachments, openAttachment, uploadAttachment } from '../../platform/attachments';
import { recordViolationEvent } from './history';
import { assertViolationOpen, getViolationRecord, lockViolation, type ViolationRecord } from './record';

export function buildViolationPhoto({ communityId, id }: ViolationRecord, photoId: string): StoredPhoto {
  return buildPhoto(endpoints.downloadViolationPhoto, { communityId, violationId: id, photoId });
}

/** The photos of a draft are part of logging it, so only later changes enter the history. */
async function recordPhotoChange(
  transaction: Transaction,
  member: Member,
  violation: ViolationRecord,
  detail: string,
): Promise<void> {
  if (violation.status !== 'draft') {
    await recordViolationEvent(transaction, member, { violationId: violation.id, kind: 'edited', detail });
  }
}

export async function uploadViolationPhoto(
  context: Context,
  member: Member,
  violationId: string,
  { id, file }: { id?: string; file: UploadedFile },
): Promise<StoredPhoto> {
  const { communityId } = member;
  const photoId = await uploadAttachment(context, member, {
    id,
    file,
    directory: 'violations',
    parent: { column: 'violationId', id: violationId },
    maxCount: LIMITS.violationPhotoCount,
    limitMessage: `A violation can have at most ${LIMITS.violationPhotoCount} photos.`,
    lockParent: (transaction) => lockViolation(transaction, member, violationId),
    async onAdd(transaction, violation) {
      assertViolationOpen(violation);
      await recordPhotoChange(transaction, member, violation, 'Added a photo');
    },
  });
  return buildPhoto(endpoints.downloadViolationPhoto, { communityId, violationId, photoId });
}

export function deleteViolationPhoto(
  database: Database,
  member: Member,
  violationId: string,
  photoId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member, violationId);
    assertViolationOpen(violation);
    if (violation.photos.some(({ id }) => id === photoId)) {
      await deleteAttachments(transaction, member, [photoId]);
      await recordPhotoChange(transaction, member, violation, 'Removed a photo');
    }
  });
}

export async function downloadViolationPhoto(
  context: Context,
  member: Member,
  { violationId, photoId }: PathParameters<typeof endpoints.downloadViolationPhoto>,
  { size }: EndpointRequest<typeof endpoints.downloadViolationPhoto>,
): Promise<FileResponse> {
  const { id } = await getViolationRecord(context.database, member, violationId);
  return openAttachment(context, { column: 'violationId', id }, photoId, size);
}
