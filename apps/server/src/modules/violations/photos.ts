import { randomUUID } from 'node:crypto';
import {
  endpoints,
  LIMITS,
  type EndpointRequest,
  type PathParameters,
  type StoredPhoto,
} from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { createIdConflictError, isRepeatedCreate } from '../../db/idempotency';
import { ConflictError, NotFoundError } from '../../errors';
import type { FileResponse, UploadedFile } from '../../http/file-transfer';
import { buildPhoto, openPhotoDownload, readPhotoUpload, releaseFiles, storeFile } from '../files';
import { recordViolationEvent } from './history';
import { assertViolationOpen, lockViolation, type ViolationRecord } from './violation-record';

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
  { database, fileStore }: Context,
  member: Member,
  violationId: string,
  input: { id?: string; file: UploadedFile },
): Promise<StoredPhoto> {
  const { communityId } = member;
  const id = input.id ?? randomUUID();
  const photo = await readPhotoUpload(input.file);
  return database.transaction().execute(async (transaction) => {
    const isRepeat = await isRepeatedCreate(transaction, member, 'violationPhotos', input.id);
    const violation = await lockViolation(transaction, communityId, violationId);
    if (isRepeat) {
      if (!violation.photos.some((storedPhoto) => storedPhoto.id === id)) {
        throw createIdConflictError();
      }
      return buildViolationPhoto(violation, id);
    }
    assertViolationOpen(violation);
    if (violation.photos.length >= LIMITS.violationPhotoCount) {
      const message = `A violation can have at most ${LIMITS.violationPhotoCount} photos.`;
      throw new ConflictError('too_many_photos', message);
    }
    const file = await storeFile(transaction, fileStore, member, 'violations', photo);
    await transaction
      .insertInto('violationPhotos')
      .values({ id, communityId, violationId, fileId: file.id, createdBy: member.userId })
      .execute();
    await recordPhotoChange(transaction, member, violation, 'Added a photo');
    return buildViolationPhoto(violation, id);
  });
}

/** A notice that shows the photo keeps its file. */
export function deleteViolationPhoto(
  database: Database,
  member: Member,
  violationId: string,
  photoId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member.communityId, violationId);
    assertViolationOpen(violation);
    const photo = violation.photos.find(({ id }) => id === photoId);
    if (photo !== undefined) {
      await transaction.deleteFrom('violationPhotos').where('id', '=', photoId).execute();
      await releaseFiles(transaction, member, [photo.fileId]);
      await recordPhotoChange(transaction, member, violation, 'Removed a photo');
    }
  });
}

export async function downloadViolationPhoto(
  { database, fileStore }: Context,
  { communityId, violationId, photoId }: PathParameters<typeof endpoints.downloadViolationPhoto>,
  { size }: EndpointRequest<typeof endpoints.downloadViolationPhoto>,
): Promise<FileResponse> {
  const file = await database
    .selectFrom('violationPhotos')
    .innerJoin('files', 'files.id', 'violationPhotos.fileId')
    .select(['path', 'thumbnailPath'])
    .where('violationPhotos.communityId', '=', communityId)
    .where('violationId', '=', violationId)
    .where('violationPhotos.id', '=', photoId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return openPhotoDownload(fileStore, file, size);
}
