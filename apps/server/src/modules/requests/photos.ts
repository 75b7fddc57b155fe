import { randomUUID } from 'node:crypto';
import { endpoints, LIMITS, type PathParameters, type PhotoSize, type StoredPhoto } from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Transaction } from '../../db/connection';
import { createIdConflictError, isRepeatedCreate } from '../../db/idempotency';
import { ConflictError, NotFoundError } from '../../errors';
import type { FileResponse, UploadedFile } from '../../http/file-transfer';
import { buildPhoto, openPhotoDownload, readPhotoUpload, storeFile } from '../files';
import { isVisibleTo, lockRequest } from './access';

async function listPhotoIds(transaction: Transaction, requestId: string): Promise<string[]> {
  const rows = await transaction
    .selectFrom('requestPhotos')
    .select('id')
    .where('requestId', '=', requestId)
    .execute();
  return rows.map((row) => row.id);
}

/** A closed request still takes photos, because one may have been queued before it closed. */
export async function uploadRequestPhoto(
  { database, fileStore }: Context,
  member: Member,
  requestId: string,
  input: { id?: string; file: UploadedFile },
): Promise<StoredPhoto> {
  const { communityId, userId } = member;
  const id = input.id ?? randomUUID();
  const photo = await readPhotoUpload(input.file);
  await database.transaction().execute(async (transaction) => {
    const isRepeat = await isRepeatedCreate(transaction, member, 'requestPhotos', input.id);
    await lockRequest(transaction, member, requestId);
    const photoIds = await listPhotoIds(transaction, requestId);
    if (photoIds.includes(id)) {
      return;
    }
    if (isRepeat) {
      throw createIdConflictError();
    }
    if (photoIds.length >= LIMITS.requestPhotoCount) {
      throw new ConflictError(
        'too_many_photos',
        `A request can have up to ${LIMITS.requestPhotoCount} photos.`,
      );
    }
    const file = await storeFile(transaction, fileStore, member, 'requests', photo);
    await transaction
      .insertInto('requestPhotos')
      .values({ id, communityId, requestId, fileId: file.id, createdBy: userId })
      .execute();
  });
  return buildPhoto(endpoints.downloadRequestPhoto, { communityId, requestId, photoId: id });
}

export async function downloadRequestPhoto(
  { database, fileStore }: Context,
  member: Member,
  { requestId, photoId }: PathParameters<typeof endpoints.downloadRequestPhoto>,
  size: PhotoSize,
): Promise<FileResponse> {
  const file = await database
    .selectFrom('requestPhotos')
    .innerJoin('requests', 'requests.id', 'requestPhotos.requestId')
    .innerJoin('files', 'files.id', 'requestPhotos.fileId')
    .select(['path', 'thumbnailPath'])
    .where('requestPhotos.id', '=', photoId)
    .where('requestId', '=', requestId)
    .where(isVisibleTo(member))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return openPhotoDownload(fileStore, file, size);
}
